import { expect, test } from 'vitest';
import {
  createInvitee,
  finishBook,
  followMember,
} from '../../../../test/support/activity-helpers';
import {
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import { startDigestFixture } from '../../../../test/support/digest-fixture';
import { addBook } from '../../../../test/support/wheel-helpers';

const { server, smtp, sendDigests, createSubscriber } =
  await startDigestFixture();

/** The sentences about books and invites in each mail to `subscriber`. */
async function receiveSentences(subscriber) {
  const { failedCount } = await sendDigests({ ignoreSchedule: true });
  expect(failedCount).toBe(0);
  return smtp
    .listMails(subscriber.email)
    .map(({ text }) => text.match(/^.*(“|your invite).*$/gm));
}

test('Activity lines follow the shelvings, best first', async () => {
  const subscriber = await createSubscriber(['Emma', 'Dune']);
  const ada = await createInvitee(server, 'Ada', subscriber);
  await addBook(ada, 'Dune');
  await addBook(ada, 'Emma', 'reading');

  expect(await receiveSentences(subscriber)).toEqual([
    [
      'Ada shelved “Dune”.',
      'Ada joined by your invite.',
      "Ada started “Emma”, which you're reading.",
    ],
  ]);
});

test('a line is in one digest only', async () => {
  const subscriber = await createSubscriber([]);
  await createInvitee(server, 'Ada', subscriber);
  await sendDigests();
  await createInvitee(server, 'Bea', subscriber);

  expect(await receiveSentences(subscriber)).toEqual([
    ['Ada joined by your invite.'],
    ['Bea joined by your invite.'],
  ]);
});

test('a member and book are listed together once', async () => {
  const subscriber = await createSubscriber(['Emma']);
  const ada = await server.createMember('Ada');
  await followMember(subscriber, ada);
  await finishBook(ada, 'Emma');
  await finishBook(ada, 'Dune');

  expect(await receiveSentences(subscriber)).toEqual([
    ['Ada shelved “Emma”.', 'Ada finished “Dune”.'],
  ]);
});

test("a reply in the room of the recipient's private book is omitted", async () => {
  const subscriber = await createSubscriber([]);
  const ada = await server.createMember('Ada');
  const room = toRoomChannel((await addBook(ada, 'Emma')).bookId);
  await addBook(subscriber, 'Emma', 'shelf', { isPrivate: true });
  const { id: replyToId } = await sendMessage(subscriber, room, 'Any good?');
  await sendMessage(ada, room, 'Yes.', { replyToId });

  expect(await receiveSentences(subscriber)).toEqual([]);
});
