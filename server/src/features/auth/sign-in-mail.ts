import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@book-lovers/core/members/sign-in';
import type { Mail } from '../../platform/mail/mailer';
import { html } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';

const INSTRUCTIONS = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  "If you didn't ask for a code, you can ignore this mail. Nobody can sign in without it.";

export function buildSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Book Lovers Social code`,
    text: `Your sign-in code is ${code}\n\n${INSTRUCTIONS}\n\n${FOOTNOTE}\n`,
    html: renderDocument(
      'Your sign-in code',
      html`
        <p style="${STYLES.code}">${code}</p>
        <p style="${STYLES.body}">${INSTRUCTIONS}</p>
        <p style="${STYLES.caption}">${FOOTNOTE}</p>
      `,
    ),
  };
}
