import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';

const server = await startSharedServer();

function sendFeedback(member, body) {
  return member.api.members.sendFeedback.mutate({ body });
}

function listFeedback(member) {
  return server.context.database
    .selectFrom('feedback')
    .select('body')
    .where('member_id', '=', member.id)
    .execute();
}

test('feedback is stored with its author', async () => {
  const member = await server.createMember();

  await sendFeedback(member, 'More poetry, please.');

  expect(await listFeedback(member)).toEqual([
    { body: 'More poetry, please.' },
  ]);
});

test('blank feedback is refused', async () => {
  await expect(sendFeedback(await server.createMember(), ' ')).rejects.toThrow(
    "Your feedback can't be empty.",
  );
});

test('the 21st feedback of a day is refused', async () => {
  const member = await server.createMember();
  for (let index = 0; index < 20; index++) {
    await sendFeedback(member, 'Hello');
  }

  await expect(sendFeedback(member, 'Hello')).rejects.toThrow(
    'Please send more tomorrow.',
  );
});

test('feedback that is corrected and sent again after a lost reply is stored once', async () => {
  const member = await server.createMember();
  const id = crypto.randomUUID();

  await member.api.members.sendFeedback.mutate({ id, body: 'More potery.' });
  await member.api.members.sendFeedback.mutate({ id, body: 'More poetry.' });

  expect(await listFeedback(member)).toEqual([{ body: 'More poetry.' }]);
});
