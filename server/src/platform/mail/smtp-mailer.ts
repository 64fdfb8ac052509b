import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 15_000;

export interface SmtpConfig {
  url: string;
  fromAddress: string;
  /** Refuses to send on an `smtp://` connection unless STARTTLS succeeds. */
  isTlsRequired: boolean;
}

export function createSmtpMailer({
  url,
  fromAddress,
  isTlsRequired,
}: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    // `false` would override a `requireTLS=true` in the URL.
    ...(isTlsRequired && { requireTLS: true }),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({
        ...mail,
        from: { name: 'Book Lovers Social', address: fromAddress },
        // An address object is never parsed as a list of recipients.
        to: { name: '', address: mail.to },
      });
    },
  };
}
