import { emailSchema } from '@book-lovers/core/members/sign-in';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { buildPlainMail } from '../../platform/mail/layout';
import { createAccount, findAccount } from '../auth/accounts';
import {
  findReviewerCode,
  issueReviewerCode,
  revokeReviewerCode,
} from '../auth/reviewer-codes';
import { deleteAccount } from './delete-account';

const commandSchema = z.enum([
  'grant',
  'revoke',
  'test-mail',
  'reviewer-code',
  'revoke-reviewer-code',
  'delete-account',
]);
const argumentsSchema = z.tuple([commandSchema, emailSchema]);

const USAGE = `Usage: npm run admin -- ${commandSchema.options.join('|')} EMAIL_ADDRESS`;

async function setAdminRole(
  { database }: ServerContext,
  email: string,
  isAdmin: boolean,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('member')
    .set({ is_admin: isAdmin })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new Error(
      `No member has the address ${email}. Sign in with it first.`,
    );
  }
}

async function grantAdminRole(
  context: ServerContext,
  email: string,
): Promise<string> {
  if (await findReviewerCode(context, email)) {
    throw new Error(
      `${email} has a reviewer's code. Run revoke-reviewer-code first.`,
    );
  }
  // With SIGN_UP=invite, nobody could invite the first member.
  const isInviteOnly = context.config.signUpMode === 'invite';
  if (isInviteOnly && !(await findAccount(context, email))) {
    await createAccount(context, { email, inviterId: null });
  }
  await setAdminRole(context, email, true);
  return `${email} is now an admin.`;
}

async function revokeAdminRole(
  context: ServerContext,
  email: string,
): Promise<string> {
  await setAdminRole(context, email, false);
  return `${email} is no longer an admin.`;
}

async function sendTestMail(
  { config, mailer }: ServerContext,
  email: string,
): Promise<string> {
  await mailer.sendMail(
    buildPlainMail({
      to: email,
      subject: 'Your mail settings work',
      text: `This is a test mail from ${config.publicUrl}.`,
    }),
  );
  return `The SMTP server accepted a test mail to ${email}.`;
}

async function createReviewerCode(
  context: ServerContext,
  email: string,
): Promise<string> {
  if ((await findAccount(context, email))?.isAdmin) {
    throw new Error(`${email} is an admin. Give the reviewer another address.`);
  }
  const { code, expiresAt } = await issueReviewerCode(context, email);
  return `${email} can sign in with the code ${code} until ${expiresAt.toISOString()}.`;
}

async function deleteReviewerCode(
  context: ServerContext,
  email: string,
): Promise<string> {
  if (!(await revokeReviewerCode(context, email))) {
    throw new Error(`${email} has no reviewer's code.`);
  }
  return `The reviewer's code of ${email} is revoked, and its sessions have ended.`;
}

/** For a member who cannot sign in, such as a suspended one. */
async function deleteAccountByEmail(
  context: ServerContext,
  email: string,
): Promise<string> {
  const account = await findAccount(context, email);
  if (!account) {
    throw new Error(`No member has the address ${email}.`);
  }
  if (account.isAdmin) {
    throw new Error(`${email} is an admin. Run revoke first.`);
  }
  await deleteAccount(context, account.id, { shouldEraseRoomMessages: false });
  return `The account of ${email} is deleted.`;
}

const COMMANDS = {
  grant: grantAdminRole,
  revoke: revokeAdminRole,
  'test-mail': sendTestMail,
  'reviewer-code': createReviewerCode,
  'revoke-reviewer-code': deleteReviewerCode,
  'delete-account': deleteAccountByEmail,
};

/** Runs one command of `npm run admin`, and returns the line to print. */
export async function runAdminCommand(
  context: ServerContext,
  commandArguments: string[],
): Promise<string> {
  const parsed = argumentsSchema.safeParse(commandArguments);
  if (!parsed.success) {
    throw new Error(USAGE);
  }
  const [command, email] = parsed.data;
  return COMMANDS[command](context, email);
}
