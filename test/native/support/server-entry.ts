// Jest cannot load the server's ES modules, so it runs in a child process.
import { createFakeMailer } from '../../../dev/fakes/fake-mailer';
import { startScratchServer } from '../../../dev/scratch-server';
import { sendMessage, toRoomChannel } from '../../support/chat-helpers';
import { addBook } from '../../support/wheel-helpers';

/** Ada and Ben have both read one book. It is in Ada's five, and Ben has posted. */
async function seedMembers(server) {
  const ada = await server.createMember('Ada');
  const ben = await server.createMember('Ben');
  await addBook(ada, 'The Salt Road', 'shelf', { isInFive: true });
  const { bookId } = await addBook(ben, 'The Salt Road');
  await sendMessage(ben, toRoomChannel(bookId), 'What an ending.');

  const member = await ada.api.members.getCurrentMember.query();
  return { adaSession: { token: ada.token, member }, benId: ben.id, bookId };
}

const mailer = createFakeMailer((mail) => process.send(mail));
const server = await startScratchServer({ mailer });
process.on('disconnect', () => server.close());
process.send({ url: server.url, ...(await seedMembers(server)) });
