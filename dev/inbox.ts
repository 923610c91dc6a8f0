import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Mail } from '@bikeskilog/server/mail/mailer';
import { codeIn, type Mailbox } from '../test/standIns/mailbox';

/** Streams the latest sign-in code to the dev controls. */
export async function serveInbox(mailbox: Mailbox, port: number, appUrl: string): Promise<Server> {
  const server = createServer((_req, res) => {
    const tell = (mail: Mail) => res.write(`data: ${JSON.stringify({ to: mail.to, code: codeIn(mail) })}\n\n`);
    res.writeHead(200, { 'Content-Type': 'text/event-stream', 'Access-Control-Allow-Origin': appUrl }).flushHeaders();
    mailbox.sent.slice(-1).forEach(tell);
    mailbox.on('mail', tell);
    res.on('close', () => mailbox.off('mail', tell));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
