import { createTransport } from 'nodemailer';
import type { Config } from './config';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    // Given as an object, the address is never read as a list of several.
    send: ({ to, ...mail }) =>
      transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: to } }),
  };
}
