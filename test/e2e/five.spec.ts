import { readFile } from 'node:fs/promises';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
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
import { openBook } from './support/wheel';

async function createMemberWithFullFive(server) {
  const member = await server.createMember('Ada');
  const titles = ['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'];
  await addBooks(member, titles, 'shelf', { isInFive: true });
  await addBook(member, 'Fern', 'reading');
  return member;
}

async function expectSlot(page, name) {
  await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

async function pickBook(page, title) {
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}

test('acceptance 4: a sixth book asks for a swap and takes the chosen slot', async ({
  page,
  server,
}) => {
  const member = await createMemberWithFullFive(server);
  await openAsMember(page, member);
  await openBook(page, 'Fern');

  await pressButton(page, 'Add to five');
  await expect(
    page.getByRole('heading', { name: 'Swap with which?' }),
  ).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Slot 3: Cedar');

  await expect(page.getByText('in your five')).toBeVisible();
  await expect
    .poll(async () => listTitles((await fetchWheel(member)).five))
    .toEqual(['Ash', 'Birch', 'Fern', 'Dock', 'Elm']);
});

test('the editor asks for a swap when the five is full', async ({
  page,
  server,
}) => {
  await openAsMember(page, await createMemberWithFullFive(server), '/five');

  await pressButton(page, 'Add to five');
  await pickBook(page, 'Fern');
  await pickBook(page, 'Slot 2: Birch');

  await expectSlot(page, 'Slot 2: Fern');
});

test('the editor fills the slot that was tapped', async ({ page, server }) => {
  const member = await server.createMember();
  await addBook(member, 'Ash');
  await openAsMember(page, member, '/five');

  await pressButton(page, 'Slot 4: empty');
  await expectAccessible(page);
  await pickBook(page, 'Ash');

  await expectSlot(page, 'Slot 4: Ash');
  await expectAccessible(page);
});

test('the editor empties a slot', async ({ page, server }) => {
  await openAsMember(page, await createMemberWithFullFive(server), '/five');

  await pressButton(page, 'Slot 5: Elm');
  await pressButton(page, 'Take out of five');

  await expectSlot(page, 'Slot 5: empty');
});

test("the QR code in the card's PNG is the member's invite link", async ({
  page,
  server,
}) => {
  const member = await createMemberWithFullFive(server);
  const { inviteLink } = await member.api.members.getCurrentMember.query();
  await openAsMember(page, member, '/five');
  await pressButton(page, 'Share');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share card');

  const png = PNG.sync.read(await readFile(await (await download).path()));
  expect(jsQR(png.data, png.width, png.height)?.data).toBe(inviteLink);
  await expectAccessible(page);
});

test('"Copy as text" copies the books and the invite link', async ({
  page,
  server,
}) => {
  const member = await server.createMember('Ada');
  await addBooks(member, ['Ash', '雪国'], 'shelf', { isInFive: true });
  const { inviteLink } = await member.api.members.getCurrentMember.query();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAsMember(page, member, '/five/share');

  await pressButton(page, 'Copy as text');

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    [
      'Books that say something about Ada',
      '1. Ash by Test Author\n2. 雪国 by Test Author',
      `What are your five? Join me on Book Lovers Social: ${inviteLink}`,
    ].join('\n\n'),
  );
});

test('the editor moves a book to another slot', async ({ page, server }) => {
  const member = await createMemberWithFullFive(server);
  await openAsMember(page, member, '/five');

  await pressButton(page, 'Slot 5: Elm');
  await page.getByRole('radio', { name: '1' }).click();

  await expect
    .poll(async () => listTitles((await fetchWheel(member)).five))
    .toEqual(['Elm', 'Birch', 'Cedar', 'Dock', 'Ash']);
});

test('a card carries the invite link that another device has reset', async ({
  page,
  server,
}) => {
  const member = await createMemberWithFullFive(server);
  await openAsMember(page, member, '/five');
  await expectSlot(page, 'Slot 1: Ash');
  const { inviteLink } = await member.api.members.resetInviteCode.mutate();

  await pressButton(page, 'Share');

  await expect(page.getByRole('img', { name: inviteLink })).toBeVisible();
});
