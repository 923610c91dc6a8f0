import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Mail } from '@bikeskilog/server/mail/mailer';
import { codeIn, type Mailbox } from '../test/standIns/mailbox';

/** Streams the latest sign-in code to the dev controls. */
export async function serveInbox(mailbox: Mailbox, port: number, appOrigins: string[]): Promise<Server> {
  const server = createServer((req, res) => {
    const allowedOrigin = appOrigins.find((origin) => origin === req.headers.origin) ?? appOrigins[0];
    const sendCode = (mail: Mail) => res.write(`data: ${JSON.stringify({ to: mail.to, code: codeIn(mail) })}\n\n`);
    res
      .writeHead(200, { 'Content-Type': 'text/event-stream', 'Access-Control-Allow-Origin': allowedOrigin })
      .flushHeaders();
    mailbox.sent.slice(-1).forEach(sendCode);
    mailbox.on('mail', sendCode);
    res.on('close', () => mailbox.off('mail', sendCode));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
