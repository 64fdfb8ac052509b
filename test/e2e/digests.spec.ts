import { millisecondsInWeek } from 'date-fns/constants';
import { sendDueDigests } from '../../server/src/features/digests/send-due-digests';
import { startSmtpServer } from '../support/smtp-server';
import { createReader } from '../support/people-helpers';
import { addBook, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getSearchResult, searchBooks, submitBook } from './support/add-book';
import { test as baseTest, expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  smtp: async ({}, use) => {
    const smtp = await startSmtpServer();
    await use(smtp);
    await smtp.close();
  },
  serverOptions: ({ smtp }, use) => use({ mailer: smtp.mailer }),
});

async function fetchDigestPreferences(member) {
  return (await member.api.members.getCurrentMember.query()).digest;
}

test('acceptance 11: the next weekly digest lists a shelved book once', async ({
  page,
  server,
  smtp,
  openSecondBrowser,
}) => {
  const ada = await server.createMember('Ada');
  await addBook(ada, { title: 'Middlemarch', authors: ['George Eliot'] });
  await openAsMember(page, ada, '/profile');
  await page.getByRole('switch', { name: 'E-mail digest' }).click();
  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  await expect
    .poll(() => fetchDigestPreferences(ada))
    .toEqual({ isEnabled: true, frequency: 'weekly' });

  const ben = await server.createMember('Ben');
  const benPage = await openSecondBrowser(ben, '/add');
  await searchBooks(benPage, 'Middlemarch');
  await getSearchResult(benPage, 'Middlemarch').click();
  await submitBook(benPage, 'Shelf');
  await expect.poll(async () => (await fetchWheel(ben)).shelf).toHaveLength(1);

  for (let week = 1; week <= 2; week++) {
    server.clock.advanceTime(millisecondsInWeek);
    await sendDueDigests(server.context);
  }

  const mails = smtp.listMails(ada.email);
  expect(mails.map(({ text }) => text.match(/.*Middlemarch.*/g))).toEqual([
    ['Ben shelved “Middlemarch”.'],
  ]);
});

test('the digest frequency can be changed to daily', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile');

  await page.getByRole('switch', { name: 'E-mail digest' }).click();
  await page.getByRole('radio', { name: 'Daily' }).click();

  await expect
    .poll(() => fetchDigestPreferences(ada))
    .toEqual({ isEnabled: true, frequency: 'daily' });
  await expectAccessible(page);
});

test("a digest's link unsubscribes without signing in", async ({
  page,
  server,
  smtp,
}) => {
  const ada = await createReader(server, 'Ada', ['Emma']);
  await ada.api.digests.updatePreferences.mutate({
    isEnabled: true,
    frequency: 'weekly',
  });
  await createReader(server, 'Ben', ['Emma']);
  await sendDueDigests(server.context);
  const [mail] = smtp.listMails(ada.email);

  await page.goto(mail.text.match(/\/unsubscribe\/\S+/)[0]);
  await expectAccessible(page);
  await pressButton(page, 'Unsubscribe');

  await expect(page.getByRole('heading')).toHaveText('You are unsubscribed');
  expect((await fetchDigestPreferences(ada)).isEnabled).toBe(false);
});
