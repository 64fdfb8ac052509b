import { expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import { startDigestFixture } from '../../../../test/support/digest-fixture';
import { blockMember } from '../../../../test/support/people-helpers';
import { addBook, removeEntry } from '../../../../test/support/wheel-helpers';
import { suspendMember } from '../moderation/suspensions';

const { server, smtp, sendDigests, createSubscriber, createReader, listNews } =
  await startDigestFixture();

async function receiveNews(subscriber) {
  const { failedCount } = await sendDigests({ ignoreSchedule: true });
  expect(failedCount).toBe(0);
  return listNews(subscriber);
}

function updatePreferences(member, isEnabled, frequency = 'weekly') {
  return member.api.digests.updatePreferences.mutate({ isEnabled, frequency });
}

test('many books of one person make one line', async () => {
  const titles = ['Beloved', 'Dune', 'Emma', 'Kindred', 'Rebecca'];
  const subscriber = await createSubscriber(titles);
  await createReader('Ada', [...titles, 'Ulysses']);
  await createReader('Bea', ['Dune', 'Emma']);

  expect(await receiveNews(subscriber)).toEqual([
    [
      'Ada shelved “Beloved”, “Dune”, “Emma” and 2 more of your books.',
      'Bea shelved “Dune” and “Emma”.',
    ],
  ]);
});

test('readers beyond the first 20 are counted', async () => {
  const subscriber = await createSubscriber(['Emma']);
  for (let index = 1; index <= 22; index++) {
    await createReader(`Reader ${index}`, ['Emma']);
  }

  const [lines] = await receiveNews(subscriber);

  expect(lines).toHaveLength(20);
  expect(smtp.listMails(subscriber.email)[0].text).toContain(
    'And 2 more readers.',
  );
});

test.each(['pile', 'shelf'])(
  "a book on the recipient's %s counts",
  async (state) => {
    const subscriber = await createSubscriber([]);
    await addBook(subscriber, 'Emma', state);
    await createReader('Ada', ['Emma']);

    expect(await receiveNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
  },
);

test("the recipient's own shelving is not news", async () => {
  const subscriber = await createSubscriber([]);
  await addBook(subscriber, 'Emma');

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('a member who has opted out gets no mail', async () => {
  const subscriber = await createSubscriber(['Emma']);
  await createReader('Ada', ['Emma']);
  await updatePreferences(subscriber, false);

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('an event before the latest opt-in is omitted', async () => {
  const subscriber = await createSubscriber(['Emma']);
  await updatePreferences(subscriber, false);
  await createReader('Ada', ['Emma']);
  await updatePreferences(subscriber, true);

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('a shelving from before the recipient added the book is omitted', async () => {
  const subscriber = await createSubscriber([]);
  await createReader('Ada', ['Emma']);
  await addBook(subscriber, 'Emma', 'pile');

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('changing the frequency keeps undelivered events', async () => {
  const subscriber = await createSubscriber(['Emma']);
  await createReader('Ada', ['Emma']);
  await updatePreferences(subscriber, true, 'daily');

  expect(await receiveNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
});

test('a book that has left the shelf is omitted', async () => {
  const subscriber = await createSubscriber(['Emma']);
  const ada = await server.createMember('Ada');
  const { entryId } = await addBook(ada, 'Emma');
  await sendChanges(ada, [{ type: 'moveToPile', entryId }]);

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('shelving a book again is not news', async () => {
  const subscriber = await createSubscriber(['Emma']);
  const ada = await server.createMember('Ada');
  const { entryId } = await addBook(ada, 'Emma');
  await sendDigests();
  await removeEntry(ada, entryId);
  await addBook(ada, 'Emma');

  expect(await receiveNews(subscriber)).toEqual([['Ada shelved “Emma”.']]);
});

test("a reader's private book is omitted", async () => {
  const subscriber = await createSubscriber(['Emma']);
  const ada = await createReader('Ada', []);
  await addBook(ada, 'Emma', 'shelf', { isPrivate: true });

  expect(await receiveNews(subscriber)).toEqual([]);
});

test("the recipient's private book is omitted", async () => {
  const subscriber = await createSubscriber([]);
  await addBook(subscriber, 'Emma', 'shelf', { isPrivate: true });
  await createReader('Ada', ['Emma']);

  expect(await receiveNews(subscriber)).toEqual([]);
});

test('a block in either direction hides the reader', async () => {
  const subscriber = await createSubscriber(['Emma']);
  const ada = await createReader('Ada', ['Emma']);
  const bea = await createReader('Bea', ['Emma']);
  await createReader('Cy', ['Emma']);
  await blockMember(subscriber, ada);
  await blockMember(bea, subscriber);

  expect(await receiveNews(subscriber)).toEqual([['Cy shelved “Emma”.']]);
});

test('a suspended member gets no mail', async () => {
  const subscriber = await createSubscriber(['Emma']);
  await createReader('Ada', ['Emma']);
  await suspendMember(server.context, subscriber.id);

  expect(await receiveNews(subscriber)).toEqual([]);
});
