import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

/** The real server of this test file: its `url`, and the commands of server-entry.ts. */
export const server = {};

let child;

beforeAll(async () => {
  child = fork(`${__dirname}/server-entry.ts`, {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const [{ url, commands }] = await once(child, 'message');
  const replies = new EventEmitter();
  child.on('message', (reply) => replies.emit(reply.id, reply));

  server.url = url;
  for (const command of commands) {
    server[command] = async (...parameters) => {
      const id = randomUUID();
      child.send({ id, command, parameters });
      const [{ result, errorStack }] = await once(replies, id);
      if (errorStack) {
        throw new Error(errorStack);
      }
      return result;
    };
  }
});

afterAll(() => {
  child.disconnect();
  return once(child, 'exit');
});
