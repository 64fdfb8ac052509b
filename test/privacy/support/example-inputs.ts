import { randomUUID } from 'node:crypto';
import { createImportRequest } from '../../support/imports-helpers';
import { createChange } from '../../support/wheel-helpers';

const ISBN = '9780679783268';

interface ExampleIds {
  memberId: string;
  bookId: string;
  entryId: string;
  messageId: string;
}

function listWheelChanges({ entryId, bookId }: ExampleIds, text: string) {
  const book = {
    title: text,
    authors: [text],
    isbn13: ISBN,
    year: 1999,
    workKey: 'key',
  };
  const fields = {
    state: 'pile',
    pilePosition: 1,
    startedOn: '2020-01',
    finishedOn: '2020-02-03',
    fiveSlot: null,
    note: text,
    isNoteShared: true,
    isPrivate: false,
    progress: 1,
    addedAt: '2020-01-01T00:00:00.000Z',
    movedAt: '2020-01-01T00:00:00.000Z',
    lastPromptedAt: '2020-01-01T00:00:00.000Z',
  };
  return [
    {
      type: 'addBook',
      entryId: randomUUID(),
      book,
      state: 'shelf',
      finishedOn: '2020-02',
    },
    {
      type: 'addBook',
      entryId: randomUUID(),
      book: { id: bookId, title: text, authors: [] },
      state: 'reading',
    },
    {
      type: 'restoreEntry',
      entryId: randomUUID(),
      book: { title: randomUUID(), authors: [] },
      fields,
    },
    {
      type: 'setNote',
      entryId,
      note: text,
      isNoteShared: true,
      expectedNote: null,
    },
    {
      type: 'setDates',
      entryId,
      startedOn: '2020-01-02',
      finishedOn: '2020-02',
    },
    { type: 'setProgress', entryId, progress: 2 },
    { type: 'addToFive', entryId, preferredSlot: 2, replacedEntryId: entryId },
    { type: 'reorderPile', entryId, direction: 'later' },
  ].map((input) => createChange(input));
}

/** A well-formed input for each procedure, aimed at `ids` and carrying `text`. */
export function createExampleInputs(ids: ExampleIds, text: string) {
  const { memberId, bookId, messageId } = ids;
  const channel = { kind: 'room', id: bookId };
  const email = `${text.toLowerCase()}@books.example`;
  return {
    'auth.checkInvite': { inviteCode: 'ABCD2345' },
    'auth.getPublicConfig': {},
    'auth.requestCode': { email },
    'auth.verifyCode': { email, code: '12345678', inviteCode: 'ABCD2345' },
    'catalogue.findBookByIsbn': { isbn13: ISBN },
    'catalogue.learnIsbn': { isbn13: ISBN, title: text, authors: [text] },
    'catalogue.listExternalSources': {},
    'catalogue.listMostReadBooks': {},
    'catalogue.searchBooks': { query: text },
    'catalogue.searchExternalBooks': { query: text },
    'chat.countUnreadRooms': {},
    'chat.deleteMessage': { messageId },
    'chat.getRoom': { bookId },
    'chat.getThreadAccess': { memberId },
    'chat.listMessages': {
      channel: { kind: 'thread', id: memberId },
      beforeSequence: 99,
    },
    'chat.listRooms': { query: text, cursor: 0 },
    'chat.listThreads': { cursor: 0 },
    'chat.markRead': { channel, sequence: 1 },
    'chat.sendMessage': {
      id: randomUUID(),
      channel,
      body: text,
      spoilerLevel: 1,
    },
    'digests.updatePreferences': { isEnabled: true, frequency: 'daily' },
    'exports.exportBooks': {},
    'exports.exportMemberData': {},
    'imports.importBooks': createImportRequest([text], {
      state: 'shelf',
      finishedOn: '2020-02',
    }),
    'imports.listImports': {},
    'imports.undoImport': { importId: randomUUID() },
    'members.acceptInvite': { inviteCode: 'ABCD2345' },
    'members.getCurrentMember': {},
    'members.resetInviteCode': {},
    'members.sendFeedback': { body: text },
    'members.updatePrivacy': { allowsNewConversations: true },
    'members.updateProfile': { displayName: text, bio: text },
    'people.getCommonBooks': { memberId },
    'people.getMemberWheel': { memberId },
    'people.listMatches': {
      order: 'closestTaste',
      cursor: { score: 99, memberId },
    },
    'people.listReaders': { bookId },
    'wheel.syncChanges': {
      cursor: null,
      localDate: '2026-06-15',
      changes: listWheelChanges(ids, text),
      acknowledgedChangeIds: [randomUUID()],
    },
    'moderation.createReport': {
      target: { kind: 'message', messageId },
      reason: 'spam',
      details: text,
    },
    'moderation.detachIsbn': { isbn13: ISBN },
    'moderation.listFeedback': { cursor: 1 },
    'moderation.listReports': { isResolved: false, cursor: 1 },
    'moderation.listSuspendedMembers': {},
    'moderation.mergeBooks': {
      sourceBookId: bookId,
      targetBookId: randomUUID(),
    },
    'moderation.removeReportedMessage': { reportId: 1 },
    'moderation.restoreMember': { memberId },
    'moderation.setReportResolved': { reportId: 1, isResolved: true },
    'moderation.suspendMember': { memberId },
    // These are last because they restrict what later calls could see.
    'moderation.blockMember': { memberId },
    'moderation.listBlockedMembers': {},
    'moderation.unblockMember': { memberId },
    'auth.endSession': {},
    'members.deleteAccount': { shouldEraseRoomMessages: true },
  };
}
