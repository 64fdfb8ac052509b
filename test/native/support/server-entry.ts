// Jest cannot load the server's ES modules, so it runs in a child process.
import { createFakeMailer } from '../../../dev/fakes/fake-mailer';
import { startScratchServer } from '../../../dev/scratch-server';

const mailer = createFakeMailer((mail) => process.send(mail));
const server = await startScratchServer({ mailer });
process.on('disconnect', () => server.close());
process.send(server.url);
