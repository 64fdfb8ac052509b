import type { MemberClient } from '../../dev/member-client';
import type { ScratchServer } from '../../dev/scratch-server';

/** Reads the code from the latest mail to `email`. */
export function readSignInCode(server: ScratchServer, email: string) {
  const mail = server.mailer.sentMails.findLast(({ to }) => to === email);
  return mail?.text.match(/\b\d{8}\b/)?.[0];
}

export async function requestSignInCode(server: ScratchServer, email: string) {
  await server.publicApi.auth.requestCode.mutate({ email });
  return readSignInCode(server, email);
}

/** Signs in through the public API, with the e-mailed code. */
export async function signInByEmail(
  server: ScratchServer,
  email: string,
  inviteCode?: string,
) {
  const code = await requestSignInCode(server, email);
  return server.publicApi.auth.verifyCode.mutate({ email, code, inviteCode });
}

/** Returns a well-formed code that differs from `code`. */
export function getIncorrectCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000';
}

export async function fetchInviteCode({ api }: MemberClient) {
  return (await api.members.getCurrentMember.query()).inviteCode;
}

/** Returns the stored `invited_by` of the member with `email`. */
export async function readInviterId({ context }: ScratchServer, email: string) {
  const member = await context.database
    .selectFrom('member')
    .select('invited_by')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return member.invited_by;
}
