import nodemailer from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './mailer';

export const smtpSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'set it to smtps://user:password@host:465' }),
  MAIL_FROM: z.string('set it to the sender of sign-in codes').includes('@', 'it needs an e-mail address'),
});

/** The app gives up on a sign-in after 10 s, so a silent mail server must fail sooner. */
const TIMEOUT_MS = 8000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: z.infer<typeof smtpSettings>): Mailer {
  const url = new URL(SMTP_URL);
  const defaults = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    // Codes and passwords cross a network only under TLS.
    requireTLS: !['localhost', '127.0.0.1', '[::1]'].includes(url.hostname),
  };
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(value));
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
