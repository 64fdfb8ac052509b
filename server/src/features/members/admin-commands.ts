import { emailSchema } from '@book-lovers/core/members/sign-in';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { createAccount, findAccount } from '../auth/accounts';
import { html } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';

const USAGE = 'Usage: npm run admin -- grant|revoke|test-mail EMAIL_ADDRESS';

const argumentsSchema = z.tuple([
  z.enum(['grant', 'revoke', 'test-mail']),
  emailSchema,
]);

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
  const subject = 'Your mail settings work';
  const text = `This is a test mail from ${config.publicUrl}.`;
  await mailer.sendMail({
    to: email,
    subject,
    text,
    html: renderDocument(subject, html`<p style="${STYLES.body}">${text}</p>`),
  });
  return `The SMTP server accepted a test mail to ${email}.`;
}

const COMMANDS = {
  grant: grantAdminRole,
  revoke: revokeAdminRole,
  'test-mail': sendTestMail,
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
