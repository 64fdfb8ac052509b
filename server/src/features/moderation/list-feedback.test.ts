import { expect, test } from 'vitest';
import { createAdmin } from '../../../../test/support/people-helpers';
import { startIsolatedServer } from '../../../../test/support/test-server';

test('feedback is paged from the newest to the oldest', async () => {
  const server = await startIsolatedServer();
  const { listFeedback } = (await createAdmin(server)).api.moderation;
  for (let number = 1; number <= 31; number += 1) {
    const author = await server.createMember(`Author ${number}`);
    await author.api.members.sendFeedback.mutate({ body: `Idea ${number}` });
  }

  const firstPage = await listFeedback.query({});
  const secondPage = await listFeedback.query({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toHaveLength(30);
  expect(firstPage.items[0]).toMatchObject({ body: 'Idea 31' });
  expect(secondPage).toMatchObject({
    items: [{ authorName: 'Author 1', body: 'Idea 1' }],
    nextCursor: null,
  });
});
