import { createActivityExamples } from './examples/activity';
import { createAuthExamples } from './examples/auth';
import { createBooksExamples } from './examples/books';
import { createCatalogueExamples } from './examples/catalogue';
import { createChatExamples } from './examples/chat';
import { createDigestsExamples } from './examples/digests';
import { createExportsExamples } from './examples/exports';
import { createImportsExamples } from './examples/imports';
import { createMembersExamples } from './examples/members';
import { createModerationExamples } from './examples/moderation';
import { createPeopleExamples } from './examples/people';
import { createWheelExamples } from './examples/wheel';

interface ExampleIds {
  memberId: string;
  bookId: string;
  entryId: string;
  messageId: string;
}

const EXAMPLE_FACTORIES = [
  createActivityExamples,
  createAuthExamples,
  createBooksExamples,
  createCatalogueExamples,
  createChatExamples,
  createDigestsExamples,
  createExportsExamples,
  createImportsExamples,
  createMembersExamples,
  createModerationExamples,
  createPeopleExamples,
  createWheelExamples,
];

/** These run last, in this order, because they restrict what later calls see. */
const FINAL_PROCEDURES = [
  'moderation.blockMember',
  'moderation.listBlockedMembers',
  'moderation.unblockMember',
  'auth.endSession',
  'members.deleteAccount',
];

/** A well-formed input for each procedure, aimed at `ids` and carrying `text`. */
export function createExampleInputs(ids: ExampleIds, text: string) {
  const values = {
    ...ids,
    text,
    isbn13: '9780679783268',
    email: `${text.toLowerCase()}@books.example`,
  };
  const examples = EXAMPLE_FACTORIES.flatMap((createExamples) =>
    Object.entries(createExamples(values)),
  );
  examples.sort(
    ([first], [second]) =>
      FINAL_PROCEDURES.indexOf(first) - FINAL_PROCEDURES.indexOf(second),
  );
  return Object.fromEntries(examples);
}
