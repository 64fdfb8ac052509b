import { afterAll, afterEach } from 'vitest';
import { sendDueDigests } from '../../server/src/features/digests/send-due-digests';
import { startSmtpServer } from './smtp-server';
import { createReader } from './people-helpers';
import { startSharedServer } from './test-server';
import { addBooks } from './wheel-helpers';

/** Starts a server that mails a local SMTP server. Await it at the top level. */
export async function startDigestFixture() {
  const smtp = await startSmtpServer();
  const server = await startSharedServer({ mailer: smtp.mailer });
  afterAll(() => smtp.close());
  afterEach(() => server.context.database.deleteFrom('member').execute());

  return {
    server,
    smtp,
    sendDigests: (options?) => sendDueDigests(server.context, options),

    async createSubscriber(titles: string[], frequency = 'weekly') {
      const member = await server.createMember();
      await addBooks(member, titles, 'reading');
      await member.api.digests.updatePreferences.mutate({
        isEnabled: true,
        frequency,
      });
      return member;
    },

    createReader: (displayName: string, titles: string[]) =>
      createReader(server, displayName, titles),

    /** The "… shelved …" lines of each mail to `member`. */
    listNews: (member: { email: string }) =>
      smtp
        .listMails(member.email)
        .map(({ text }) => text.match(/^.* shelved “.*$/gm) ?? []),
  };
}
