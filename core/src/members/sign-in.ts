import { z } from 'zod';
import { inviteCodeSchema } from './invite-code';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an e-mail address, like ada@example.org.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeConfirmationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `The code has ${SIGN_IN_CODE_LENGTH} digits.`,
    ),
});

export type CodeConfirmation = z.infer<typeof codeConfirmationSchema>;

export const codeVerificationSchema = codeConfirmationSchema.extend({
  inviteCode: inviteCodeSchema.nullish(),
});

export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** Reads a whole or partial code from typed or pasted text. */
export function extractSignInCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}

export function describeSuspension(contactEmail: string | undefined): string {
  const advice = contactEmail ? ` You can write to ${contactEmail}.` : '';
  return `This account is suspended.${advice}`;
}
