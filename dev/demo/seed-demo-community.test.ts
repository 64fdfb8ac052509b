import { expect, test } from 'vitest';
import { startSharedServer } from '../../test/support/test-server';
import { fetchWheel, listTitles } from '../../test/support/wheel-helpers';
import { seedDemoCommunity } from './seed-demo-community';

const server = await startSharedServer();

test('the demo community seeds from the starter catalogue, with a full five', async () => {
  const community = await seedDemoCommunity(server);

  const { five } = await fetchWheel(community.getMember('ada'));
  expect(listTitles(five)).toEqual([
    'Jane Eyre',
    'Beloved',
    'The Left Hand of Darkness',
    'Frankenstein',
    'Stoner',
  ]);
});
