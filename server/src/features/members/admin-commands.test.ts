import { expect, test } from 'vitest';
import { signInByEmail } from '../../../../test/support/sign-in-helpers';
import {
  startIsolatedServer,
  startSharedServer,
} from '../../../../test/support/test-server';
import { runAdminCommand } from './admin-commands';

const server = await startSharedServer();

function runCommand(...commandArguments) {
  return runAdminCommand(server.context, commandArguments);
}

async function isAdmin(member) {
  return (await member.api.members.getCurrentMember.query()).isAdmin;
}

test('grant gives the admin role, whatever the case of the address', async () => {
  const member = await server.createMember();

  await runCommand('grant', member.email.toUpperCase());

  expect(await isAdmin(member)).toBe(true);
});

test('revoke removes the admin role', async () => {
  const member = await server.createMember();
  await runCommand('grant', member.email);

  await runCommand('revoke', member.email);

  expect(await isAdmin(member)).toBe(false);
});

test('grant refuses an unknown address', async () => {
  await expect(runCommand('grant', 'typo@books.example')).rejects.toThrow(
    'No member has the address typo@books.example.',
  );
});

test('with SIGN_UP=invite, grant creates the first account', async () => {
  const inviteOnlyServer = await startIsolatedServer({
    config: { signUpMode: 'invite' },
  });

  await runAdminCommand(inviteOnlyServer.context, [
    'grant',
    'owner@books.example',
  ]);

  const { member } = await signInByEmail(
    inviteOnlyServer,
    'owner@books.example',
  );
  expect(member.isAdmin).toBe(true);
});

test('test-mail sends a mail to the address', async () => {
  await runCommand('test-mail', 'operator@books.example');

  expect(server.mailer.sentMails.at(-1)).toMatchObject({
    to: 'operator@books.example',
    text: 'This is a test mail from https://books.example.',
  });
});

test('delete-account deletes the account of a member who cannot sign in', async () => {
  const member = await server.createMember();

  await runCommand('delete-account', member.email);

  await expect(isAdmin(member)).rejects.toThrow('This account is deleted.');
});

test.each(['grant', 'grant ada', 'promote ada@books.example'])(
  'the arguments "%s" get the usage line',
  async (commandLine) => {
    await expect(runCommand(...commandLine.split(' '))).rejects.toThrow(
      'Usage: npm run admin -- grant|revoke|test-mail|reviewer-code|revoke-reviewer-code|delete-account EMAIL_ADDRESS',
    );
  },
);
