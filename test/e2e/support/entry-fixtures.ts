import { addBook } from '../../support/wheel-helpers';
import { test as base } from './fixtures';
import { openAsMember } from './session';
import { openBook } from './wheel';

export const test = base.extend({
  ada: async ({ server }, use) => use(await server.createMember('Ada')),
  /** Adds "Ash" to Ada's wheel, opens the app and turns the book round. */
  openAsh: ({ page, ada }, use) =>
    use(async (state, options = {}) => {
      await addBook(ada, 'Ash', state, options);
      await openAsMember(page, ada);
      return openBook(page, 'Ash');
    }),
});
