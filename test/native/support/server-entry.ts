// Jest cannot load the server's ES modules, so it runs in a child process.
import { createFakeMailer } from '../../../dev/fakes/fake-mailer';
import { startScratchServer } from '../../../dev/scratch-server';
import { sendDueDigests } from '../../../server/src/features/digests/send-due-digests';
import { sendMessage } from '../../support/chat-helpers';
import { addBook, addBooks, fetchWheel } from '../../support/wheel-helpers';

const mailer = createFakeMailer();
const server = await startScratchServer({
  mailer,
  templateName: process.env.TEST_TEMPLATE_DATABASE,
});
const clientsByToken = new Map();

const COMMANDS = {
  addBook,
  addBooks,
  fetchWheel,
  sendMessage,
  async createMember(displayName) {
    const client = await server.createMember(displayName);
    clientsByToken.set(client.token, client);
    const member = await client.api.members.getCurrentMember.query();
    return { ...member, token: client.token };
  },
  runQuery: ({ api }, router, name, input) => api[router][name].query(input),
  runMutation: ({ api }, router, name, input) =>
    api[router][name].mutate(input),
  listMails: (address) => mailer.sentMails.filter(({ to }) => to === address),
  async sendDigestsAfter(delayMs) {
    server.clock.advanceTime(delayMs);
    await sendDueDigests(server.context);
    server.clock.advanceTime(-delayMs);
  },
};

process.on('message', async ({ id, command, parameters }) => {
  try {
    const values = parameters.map(
      (value) => clientsByToken.get(value?.token) ?? value,
    );
    process.send({ id, result: await COMMANDS[command](...values) });
  } catch (error) {
    process.send({ id, errorStack: error.stack });
  }
});
process.on('disconnect', () => server.close());
process.send({ url: server.url, commands: Object.keys(COMMANDS) });
