import { EventEmitter } from 'node:events';
import type { Mail, Mailer } from '@bikeskilog/server/mail/mailer';

export const codeIn = (mail: Pick<Mail, 'text'> | undefined): string => /\b\d{6}\b/.exec(mail?.text ?? '')?.[0] ?? '';

/** A mailer that keeps what it is given. */
export class Mailbox extends EventEmitter<{ mail: [Mail] }> implements Mailer {
  readonly sent: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.sent.push(mail);
    this.emit('mail', mail);
  }

  codeFor(address: string): string {
    return codeIn(this.sent.findLast((mail) => mail.to === address));
  }
}
