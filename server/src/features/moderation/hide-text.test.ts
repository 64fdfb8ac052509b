import { describe, expect, test } from 'vitest';
import { fetchSentences } from '../../../../test/support/activity-helpers';
import {
  blockMember,
  createAdmin,
  fetchAllMatches,
} from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';
import {
  addBook,
  fetchWheel,
  tryChanges,
} from '../../../../test/support/wheel-helpers';

const SHOWN_TEXTS = {
  note: 'Buy my pills',
  isNoteShared: true,
  review: 'Buy my potions',
  isReviewShared: true,
};

/** Ben has a book with `fields`, and Ada can report its note, review or title. */
async function createClub(fields: object = SHOWN_TEXTS) {
  const server = await startIsolatedServer();
  const admin = await createAdmin(server);
  const ada = await server.createMember('Ada');
  const ben = await server.createMember('Ben');
  const { bookId, entryId } = await addBook(ben, 'Rude Words', 'shelf', fields);

  const reportText = (kind: string, reporter = ada) =>
    reporter.api.moderation.createReport.mutate({
      target: { kind, memberId: ben.id, bookId },
      reason: 'spam',
      details: '',
    });
  const setHidden = (isHidden: boolean) =>
    admin.api.moderation.setReportedTextHidden.mutate({
      reportId: 1,
      isHidden,
    });

  return {
    server,
    admin,
    ada,
    ben,
    entryId,
    reportText,
    setHidden,
    async hideText(kind: string) {
      await reportText(kind);
      await setHidden(true);
    },
    async fetchPublicWheel() {
      return JSON.stringify(
        await ada.api.people.getMemberWheel.query({ memberId: ben.id }),
      );
    },
  };
}

describe.each([
  [
    'note',
    'Buy my pills',
    'An admin hid your note on Rude Words from other members.',
  ],
  [
    'review',
    'Buy my potions',
    'An admin hid your review of Rude Words from other members.',
  ],
  [
    'title',
    'Rude Words',
    'An admin hid the title of one of your books from other members.',
  ],
])('a %s', (kind, text, expectedNotice) => {
  test('is copied into its report', async () => {
    const { admin, reportText } = await createClub();

    await reportText(kind);

    const { items } = await admin.api.moderation.listReports.query({
      isResolved: false,
    });
    expect(items).toMatchObject([
      {
        subject: kind,
        reportedText: expect.stringContaining(text),
        reportedMember: { displayName: 'Ben' },
        isTextHidden: false,
      },
    ]);
  });

  test('of a private book cannot be reported, even by an admin', async () => {
    const { admin, reportText } = await createClub({
      ...SHOWN_TEXTS,
      isPrivate: true,
    });

    await expect(reportText(kind, admin)).rejects.toThrow(
      `This ${kind} isn't available.`,
    );
  });

  test('that is hidden reaches no other member', async () => {
    const { hideText, fetchPublicWheel } = await createClub();
    expect(await fetchPublicWheel()).toContain(text);

    await hideText(kind);

    expect(await fetchPublicWheel()).not.toContain(text);
  });

  test("that is hidden stays on its author's own wheel", async () => {
    const { ben, hideText } = await createClub();

    await hideText(kind);

    expect(JSON.stringify(await fetchWheel(ben))).toContain(text);
  });

  test('that is hidden is announced to its author', async () => {
    const { ben, hideText } = await createClub();

    await hideText(kind);

    expect(await fetchSentences(ben)).toEqual([expectedNotice]);
  });
});

describe('showing a hidden note again', () => {
  function showNote({ ben, entryId }, note: string) {
    return tryChanges(ben, [
      {
        type: 'setNote',
        entryId,
        note,
        isNoteShared: true,
        expectedNote: 'Buy my pills',
        wasShared: false,
      },
    ]);
  }

  test('has no effect while its text is the same', async () => {
    const club = await createClub();
    await club.hideText('note');

    await showNote(club, 'Buy my pills');

    expect(await club.fetchPublicWheel()).not.toContain('Buy my pills');
  });

  test('works once it is rewritten', async () => {
    const club = await createClub();
    await club.hideText('note');

    await showNote(club, 'A fine book');

    expect(await club.fetchPublicWheel()).toContain('A fine book');
  });

  test('works once an admin allows it', async () => {
    const club = await createClub();
    await club.hideText('note');
    await club.setHidden(false);

    await showNote(club, 'Buy my pills');

    expect(await club.fetchPublicWheel()).toContain('Buy my pills');
  });
});

test('a title stays hidden when another member types it', async () => {
  const { server, hideText, fetchPublicWheel } = await createClub();
  await hideText('title');

  await addBook(await server.createMember(), 'Rude Words');

  expect(await fetchPublicWheel()).not.toContain('Rude Words');
});

test('allowing a title restores its wording', async () => {
  const { hideText, setHidden, fetchPublicWheel } = await createClub();
  await hideText('title');

  await setHidden(false);

  expect(await fetchPublicWheel()).toContain('Rude Words');
});

test('a blocked member cannot probe for a note by reporting it', async () => {
  const { ada, ben, reportText } = await createClub();
  await blockMember(ben, ada);

  await expect(reportText('note')).rejects.toThrow(
    "This note isn't available.",
  );
});

test('a hidden title leaves the covers in People', async () => {
  const { ada, hideText } = await createClub();
  await addBook(ada, 'Rude Words');
  expect(await fetchAllMatches(ada)).toMatchObject([
    { books: [{ title: 'Rude Words' }] },
  ]);

  await hideText('title');

  expect(await fetchAllMatches(ada)).toMatchObject([
    { books: [{ title: 'Hidden title' }] },
  ]);
});
