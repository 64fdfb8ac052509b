import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sendChanges } from '../../../../../dev/wheel-client';
import {
  createRoom,
  sendMessage,
  suspendMember,
} from '../../../../../test/support/chat-helpers';
import { openSocket } from '../../../../../test/support/chat-socket';
import { startSharedServer } from '../../../../../test/support/test-server';
import { removeEntry } from '../../../../../test/support/wheel-helpers';

const server = await startSharedServer();
const { database } = server.context;

/** Ben has received a live message, so the feed has cached his access. */
async function subscribeBen() {
  const fixture = await createRoom(server);
  const { ada, ben, room } = fixture;
  const { epoch } = await ben.api.chat.listMessages.query({ channel: room });
  const socket = await openSocket(server.url, ben);
  await socket.subscribe(room, 0, epoch);
  await sendMessage(ada, room, 'Before');
  await socket.waitForBody('Before');
  return { ...fixture, socket, epoch };
}

const REVOCATIONS = {
  removal: ({ ben, benEntryId }) => removeEntry(ben, benEntryId),
  block: ({ ada, ben }) =>
    ada.api.moderation.blockMember.mutate({ memberId: ben.id }),
};

async function disableNotifications() {
  const setTriggers = (action: string) =>
    sql
      .raw(
        `
      alter table room ${action} trigger room_changed;
      alter table block ${action} trigger block_changed;
      alter table wheel_entry ${action} trigger entry_access_ended;
    `,
      )
      .execute(database);
  await setTriggers('disable');
  onTestFinished(async () => void (await setTriggers('enable')));
}

describe.each(Object.entries(REVOCATIONS))(
  'after a %s',
  (_name, revokeAccess) => {
    test('the next message is withheld', async () => {
      const fixture = await subscribeBen();

      await revokeAccess(fixture);
      await sendMessage(fixture.ada, fixture.room, 'After');

      await fixture.socket.waitForFrame({ type: 'reset' });
      expect(fixture.socket.listBodies()).toEqual(['Before']);
    });

    test('a message that is read before any notification arrives is withheld', async () => {
      const fixture = await subscribeBen();
      await disableNotifications();
      await revokeAccess(fixture);
      await sendMessage(fixture.ada, fixture.room, 'After');

      const adaSocket = await openSocket(server.url, fixture.ada);
      await adaSocket.subscribe(fixture.room);

      await fixture.socket.waitForFrame({ type: 'reset' });
      expect(fixture.socket.listBodies()).toEqual(['Before']);
    });
  },
);

describe('an open room is reset', () => {
  test('when its book moves to the pile', async () => {
    const { ben, benEntryId, socket } = await subscribeBen();

    await sendChanges(ben, [{ type: 'moveToPile', entryId: benEntryId }]);

    await socket.waitForFrame({ type: 'reset' });
  });

  test('when one of its authors is suspended', async () => {
    const { ada, socket } = await subscribeBen();

    await suspendMember(server, ada);

    await socket.waitForFrame({ type: 'reset' });
  });

  test('when one of its authors deletes their account', async () => {
    const { ada, socket } = await subscribeBen();

    await ada.api.members.deleteAccount.mutate({
      shouldEraseRoomMessages: false,
    });

    await socket.waitForFrame({ type: 'reset' });
  });
});

test('a client that was away during a block is reset on its return', async () => {
  const { ada, ben, room, epoch } = await subscribeBen();
  await ada.api.moderation.blockMember.mutate({ memberId: ben.id });

  const socket = await openSocket(server.url, ben);
  await socket.subscribe(room, 1, epoch);

  await socket.waitForFrame({ type: 'reset' });
});
