import type { Mail, Mailer } from '../../server/src/platform/mail/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentMails: Mail[];
}

/** Keeps mail in memory instead of sending it. */
export function createFakeMailer(
  onMail?: (mail: Mail) => void | Promise<void>,
): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      await onMail?.(mail);
    },
  };
}
