import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;
/** Omits 0, 1, I, L and O, which are easily confused when typed. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const INVITE_CODE = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);
const INVITE_PATH = /\/invite\/([\w-]+)/i;

export function buildInviteLink(publicUrl: string, inviteCode: string): string {
  return `${publicUrl}/invite/${inviteCode}`;
}

/** Extracts the code from a typed code or an invite link of any origin. */
export function parseInviteCode(text: string): string | null {
  const candidate = INVITE_PATH.exec(text)?.[1] ?? text;
  const code = candidate.replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE.test(code) ? code : null;
}

export const inviteCodeSchema = z
  .string()
  .transform(parseInviteCode)
  .pipe(
    z.string(
      `An invite code has ${INVITE_CODE_LENGTH} letters and digits. You can also paste the whole link.`,
    ),
  );

export const inviteSchema = z.object({ inviteCode: inviteCodeSchema });
