import { fork } from 'node:child_process';
import { once } from 'node:events';

export async function startServerProcess() {
  const child = fork(`${__dirname}/server-entry.ts`, {
    execArgv: ['--import', 'tsx'],
  });
  const [fixtures] = await once(child, 'message');
  const mails = [];
  child.on('message', (mail) => mails.push(mail));

  return {
    ...fixtures,
    readSignInCode: (email) =>
      mails.find(({ to }) => to === email).text.match(/\d{8}/)[0],
    close() {
      child.disconnect();
      return once(child, 'exit');
    },
  };
}
