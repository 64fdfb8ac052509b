import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { sendChanges } from '../../../../dev/wheel-client';
import {
  createInvitee,
  fetchSentences,
  finishBook,
  followMember,
  inviteToRead,
} from '../../../../test/support/activity-helpers';
import {
  sendMessage,
  toRoomChannel,
} from '../../../../test/support/chat-helpers';
import {
  createImportRequest,
  createNumberedTitles,
} from '../../../../test/support/imports-helpers';
import { createAdmin } from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';
import {
  addBook,
  addBooks,
  removeEntry,
} from '../../../../test/support/wheel-helpers';
import { pruneActivityEvents } from './prune';

const SHOWN_REVIEW = { review: 'A delight.', isReviewShared: true };

async function createStrangers() {
  const server = await startIsolatedServer();
  const ada = await server.createMember('Ada');
  const ben = await server.createMember('Ben');
  return { server, ada, ben };
}

/** Ada follows Ben. */
async function createFriends() {
  const fixture = await createStrangers();
  await followMember(fixture.ada, fixture.ben);
  return fixture;
}

async function markSeen({ api }) {
  const { items } = await api.activity.listActivity.query({});
  await api.activity.markActivitySeen.mutate({ seenAt: items[0].occurredAt });
}

describe("the member's own books", () => {
  test('everyone who starts a current read is on one line, newest first', async () => {
    const { server, ada } = await createStrangers();
    await addBook(ada, 'Emma', 'reading');
    for (const name of ['Cy', 'Di', 'Ed', 'Flo']) {
      await addBook(await server.createMember(name), 'Emma', 'reading');
    }

    expect(await fetchSentences(ada)).toEqual([
      "Flo, Ed, Di and others started Emma, which you're reading.",
    ]);
  });

  test.each([
    [{ rating: 4.5 }, ['Ben loved Emma too.']],
    [{ rating: 4 }, []],
    [SHOWN_REVIEW, ['Ben reviewed Emma, which you love.']],
    [{ rating: 5, ...SHOWN_REVIEW }, ['Ben reviewed Emma, which you love.']],
    [{ review: 'For my eyes.' }, []],
  ])('an opinion %j of a loved book gives %j', async (opinion, expected) => {
    const { ada, ben } = await createStrangers();
    await addBook(ada, 'Emma', 'shelf', { rating: 5 });

    await addBook(ben, 'Emma', 'shelf', opinion);

    expect(await fetchSentences(ada)).toEqual(expected);
  });

  test('a book in both fives is loved without a rating', async () => {
    const { ada, ben } = await createStrangers();
    for (const member of [ada, ben]) {
      const { entryId } = await addBook(member, 'Emma');
      await sendChanges(member, [{ type: 'addToFive', entryId }]);
    }

    expect(await fetchSentences(ada)).toEqual(['Ben loved Emma too.']);
  });

  test('a review of a book that the member merely read gives no line', async () => {
    const { ada, ben } = await createStrangers();
    await addBook(ada, 'Emma', 'shelf', { rating: 3 });

    await addBook(ben, 'Emma', 'shelf', SHOWN_REVIEW);

    expect(await fetchSentences(ada)).toEqual([]);
  });

  test('an event follows its book through a merge', async () => {
    const { server, ada, ben } = await createStrangers();
    const target = await addBook(ada, 'The Salt Meadows', 'reading');
    const source = await addBook(ben, 'Salzwiesen', 'reading');
    const admin = await createAdmin(server);

    await admin.api.moderation.mergeBooks.mutate({
      sourceBookId: source.bookId,
      targetBookId: target.bookId,
    });

    expect(await fetchSentences(ada)).toEqual([
      "Ben started The Salt Meadows, which you're reading.",
    ]);
  });
});

describe('followed members', () => {
  test("a member's starts make one line, and their finishes another", async () => {
    const { ada, ben } = await createFriends();
    await finishBook(ben, 'Emma');
    await addBook(ben, 'Circe', 'reading');
    await finishBook(ben, 'Dune');

    expect(await fetchSentences(ada)).toEqual([
      'Ben finished Dune and Emma.',
      'Ben started Circe.',
    ]);
  });

  test("starting the viewer's current read is listed once", async () => {
    const { ada, ben } = await createFriends();
    await addBook(ada, 'Emma', 'reading');
    await addBook(ben, 'Emma', 'reading');

    expect(await fetchSentences(ada)).toEqual([
      "Ben started Emma, which you're reading.",
    ]);
  });

  test.each([null, '2019-04'])(
    'adding a book that was finished on %s gives no line',
    async (finishedOn) => {
      const { ada, ben } = await createFriends();
      await addBook(ben, 'Emma', 'shelf', { finishedOn });

      expect(await fetchSentences(ada)).toEqual([]);
    },
  );

  test.each(['stopReading', 'moveToPile'])(
    '%s withdraws a start',
    async (type) => {
      const { ada, ben } = await createFriends();
      const { entryId } = await addBook(ben, 'Emma', 'reading');

      await sendChanges(ben, [{ type, entryId }]);

      expect(await fetchSentences(ada)).toEqual([]);
    },
  );

  test('removing a book withdraws its line', async () => {
    const { ada, ben } = await createFriends();
    const { entryId } = await finishBook(ben, 'Emma');

    await removeEntry(ben, entryId);

    expect(await fetchSentences(ada)).toEqual([]);
  });

  test('an import is one line, whatever its rows are', async () => {
    const { ada, ben } = await createFriends();
    await addBook(ada, 'Volume 1', 'reading');
    const request = createImportRequest(createNumberedTitles('Volume', 200), {
      state: 'reading',
    });

    await ben.api.imports.importBooks.mutate(request);

    expect(await fetchSentences(ada)).toEqual([
      'Ben imported books to their wheel.',
    ]);
  });
});

describe('rooms and groups', () => {
  async function createReaders() {
    const { ada, ben } = await createStrangers();
    await addBooks(ada, ['Emma', 'Dune']);
    const [{ bookId }] = await addBooks(ben, ['Emma', 'Dune']);
    return { ada, ben, room: toRoomChannel(bookId) };
  }

  test('replies in one room are one line, which leads to the newest', async () => {
    const { ada, ben, room } = await createReaders();
    const { id: replyToId } = await sendMessage(ada, room, 'Any good?');
    await sendMessage(ben, room, 'Yes.', { replyToId });
    const reply = await sendMessage(ben, room, 'Very.', { replyToId });

    const { items } = await ada.api.activity.listActivity.query({});

    expect(items).toMatchObject([{ messageId: reply.id }]);
    expect(await fetchSentences(ada)).toEqual([
      'Ben replied to you in the room for Emma.',
    ]);
  });

  test('a group invitation is a line that leads to the group', async () => {
    const { ada, ben, room } = await createReaders();
    const group = await inviteToRead(ben, ada, room.id);

    const { items } = await ada.api.activity.listActivity.query({});

    expect(items).toMatchObject([{ groupId: group.id }]);
    expect(await fetchSentences(ada)).toEqual([
      'Ben invited you to read Emma together.',
    ]);
  });
});

test('those who joined by an invite are on one line', async () => {
  const { server, ada } = await createStrangers();
  await createInvitee(server, 'Cy', ada);
  await createInvitee(server, 'Di', ada);

  expect(await fetchSentences(ada)).toEqual([
    'Di and Cy joined by your invite.',
  ]);
});

test('paging returns each of 70 lines with one timestamp once', async () => {
  const { ada, ben } = await createStrangers();
  const titles = createNumberedTitles('Volume', 70);
  await addBooks(ada, titles, 'reading');
  await addBooks(ben, titles, 'reading');

  const pagedTitles = [];
  let cursor = null;
  do {
    const page = await ada.api.activity.listActivity.query({ cursor });
    pagedTitles.push(...page.items.map(({ books }) => books[0].title));
    cursor = page.nextCursor;
  } while (cursor);

  expect(pagedTitles.sort()).toEqual(titles.sort());
});

test('a page of recent lines still names their older events', async () => {
  const { server, ada, ben } = await createStrangers();
  const titles = createNumberedTitles('Volume', 31);
  await addBooks(ada, titles, 'reading');
  await addBooks(ben, titles, 'reading');
  server.clock.advanceTime(10 * millisecondsInDay);
  await addBooks(await server.createMember('Cy'), titles, 'reading');

  const { items } = await ada.api.activity.listActivity.query({});

  expect(items[0].members).toMatchObject([
    { displayName: 'Cy' },
    { displayName: 'Ben' },
  ]);
});

test('older lines fill a page that has few recent ones', async () => {
  const { server, ada, ben } = await createStrangers();
  await addBooks(ada, ['Moss Road', 'Salt Road'], 'reading');
  await addBook(ben, 'Moss Road', 'reading');
  server.clock.advanceTime(10 * millisecondsInDay);
  await addBook(ben, 'Salt Road', 'reading');

  const { items } = await ada.api.activity.listActivity.query({});

  expect(items.map(({ books }) => books[0].title)).toEqual([
    'Salt Road',
    'Moss Road',
  ]);
});

describe('unseen activity', () => {
  test('marking the newest line as seen leaves nothing unseen', async () => {
    const { ada, ben } = await createFriends();
    await finishBook(ben, 'Emma');

    await markSeen(ada);

    expect(await ada.api.activity.hasUnseenActivity.query()).toBe(false);
  });

  test('a later event on a seen line is unseen', async () => {
    const { ada, ben } = await createFriends();
    await finishBook(ben, 'Emma');
    await markSeen(ada);

    await finishBook(ben, 'Dune');

    expect(await ada.api.activity.hasUnseenActivity.query()).toBe(true);
  });
});

describe('retention', () => {
  test('an event is not shown after 30 days', async () => {
    const { server, ada, ben } = await createFriends();
    await finishBook(ben, 'Emma');

    server.clock.advanceTime(31 * millisecondsInDay);

    expect(await fetchSentences(ada)).toEqual([]);
  });

  test('pruning deletes only expired events', async () => {
    const { server, ben } = await createStrangers();
    await finishBook(ben, 'Emma');
    server.clock.advanceTime(2 * millisecondsInDay);
    await addBook(ben, 'Dune', 'reading');
    server.clock.advanceTime(29 * millisecondsInDay);

    await pruneActivityEvents(server.context);

    const events = server.context.database
      .selectFrom('activity_event')
      .select('kind');
    expect(await events.execute()).toEqual([{ kind: 'started' }]);
  });
});
