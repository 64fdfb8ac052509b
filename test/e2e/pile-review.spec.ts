import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import {
  addBook,
  addBooks,
  fetchWheel,
  listTitles,
} from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { setPageVisibility } from './support/visibility';
import { getBook, openBook } from './support/wheel';

const FIVE_TITLES = ['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'];

function getPrompt(page) {
  return page.getByRole('dialog', { name: 'Still want to read it?' });
}

async function openWithOldPile(page, server, titles) {
  const member = await server.createMember();
  await addBooks(member, titles, 'pile', { addedAt: subDays(new Date(), 61) });
  await openAsMember(page, member);
  return member;
}

async function answerPrompt(page, title, answer) {
  await expect(getPrompt(page)).toContainText(title);
  await pressButton(page, answer);
}

test('acceptance 3: a 61-day-old pile book prompts, and "Already read" shelves it', async ({
  page,
  server,
}) => {
  const member = await openWithOldPile(page, server, ['Ash']);
  await expect(getPrompt(page)).toBeVisible();
  await expectAccessible(page);

  await answerPrompt(page, 'Ash', 'Already read');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/read long ago$/);
  expect(listTitles((await fetchWheel(member)).shelf)).toEqual(['Ash']);
});

test('one open prompts for the first three books only', async ({
  page,
  server,
}) => {
  await openWithOldPile(page, server, FIVE_TITLES);

  await answerPrompt(page, 'Ash', 'Keep');
  await answerPrompt(page, 'Birch', 'Off the pile');
  await answerPrompt(page, 'Cedar', 'Read now');

  await expect(getPrompt(page)).toBeHidden();
  await expect(getBook(page, 'Birch')).toBeHidden();
  await expect(getBook(page, 'Cedar', 'Reading')).toBeVisible();
});

test('"Keep all the rest" leaves nothing due at the next open', async ({
  page,
  server,
}) => {
  await openWithOldPile(page, server, FIVE_TITLES);
  await answerPrompt(page, 'Ash', 'Keep all the rest');
  await expect(getPrompt(page)).toBeHidden();

  await page.reload();

  await expect(getBook(page, 'Elm')).toBeVisible();
  await expect(getPrompt(page)).toBeHidden();
});

test('"Off the pile" can be undone from the next prompt', async ({
  page,
  server,
}) => {
  await openWithOldPile(page, server, ['Ash', 'Birch']);
  await answerPrompt(page, 'Ash', 'Off the pile');

  await pressButton(page, 'Undo');
  await pressButton(page, 'Later');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/pile 1 of 2/);
});

test('"Off the pile" can be undone after "Later"', async ({ page, server }) => {
  await openWithOldPile(page, server, ['Ash', 'Birch']);
  await answerPrompt(page, 'Ash', 'Off the pile');
  await answerPrompt(page, 'Birch', 'Later');
  await expect(getPrompt(page)).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/pile 1 of 2/);
});

test('a book that was read before says so, and "Already read" keeps its date', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(member, 'Ash', 'shelf', {
    finishedOn: '2019-03',
    note: 'From Mum',
  });
  await openAsMember(page, member);
  await openBook(page, 'Ash');
  await pressButton(page, 'Move to pile');
  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/up next$/);
  await setPageVisibility(page, 'hidden');
  await page.clock.setSystemTime(addDays(new Date(), 61));
  await setPageVisibility(page, 'visible');
  await expect(getPrompt(page)).toContainText(
    '“Off the pile” removes it, with that read and your note.',
  );

  await answerPrompt(page, 'Ash', 'Already read');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/read March 2019$/);
});

test('after "Later", a return 30 minutes on prompts again', async ({
  page,
  server,
}) => {
  await openWithOldPile(page, server, ['Ash']);
  await answerPrompt(page, 'Ash', 'Later');
  await expect(getPrompt(page)).toBeHidden();

  await setPageVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 30 * 60 * 1000);
  await setPageVisibility(page, 'visible');

  await expect(getPrompt(page)).toBeVisible();
});
