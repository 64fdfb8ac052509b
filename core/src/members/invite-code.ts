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

function extractCandidate(text: string): string {
  const candidate = INVITE_PATH.exec(text)?.[1] ?? text;
  return candidate.replace(/[\s-]/g, '').toUpperCase();
}

/** Extracts the code from a typed code or an invite link of any origin. */
export function parseInviteCode(text: string): string | null {
  const code = extractCandidate(text);
  return INVITE_CODE.test(code) ? code : null;
}

function describeInvalidCode(code: string): string {
  const characters = Array.from(code);
  const invalidCharacter = characters.find(
    (character) => !INVITE_CODE_ALPHABET.includes(character),
  );
  return invalidCharacter && characters.length === INVITE_CODE_LENGTH
    ? `An invite code never has “${invalidCharacter}” in it. Check that character, or paste the whole link.`
    : `An invite code has ${INVITE_CODE_LENGTH} letters and digits. You can also paste the whole link.`;
}

export const inviteCodeSchema = z
  .string()
  .overwrite(extractCandidate)
  .regex(INVITE_CODE, {
    error: ({ input }) => describeInvalidCode(String(input)),
  });

export const inviteSchema = z.object({ inviteCode: inviteCodeSchema });
