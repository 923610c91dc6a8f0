import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './ports';

/** A real SMTP server on loopback that stores every message it receives. */
export async function startSmtpServer() {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
  });
  const port = await listenOnLoopback(smtp.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    getSignInCode(email: string): string | undefined {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      return /code is (\d{6})/.exec(message?.source ?? '')?.[1];
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
export type SmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;
