import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@book-lovers/core/members/sign-in';
import { TRPCError } from '@trpc/server';
import type { RequestContext } from '../../platform/http/trpc';
import { html } from '../../platform/mail/html';
import { renderDocument, STYLES } from '../../platform/mail/layout';
import { isRecipientRefusal, type Mail } from '../../platform/mail/mailer';
import {
  assertWithinRateLimit,
  consumeRateLimit,
  refundRateLimit,
} from '../../platform/rate-limits';
import {
  listFailureCounters,
  listMailCounters,
  MAILS_PER_IP,
} from './sign-in-limits';
import { generateCode, storeCode, type CodeStatus } from './stored-codes';

const INSTRUCTIONS = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  "If you didn't ask for a code, you can ignore this mail. Nobody can use your address without it.";

const REFUSALS: Record<Exclude<CodeStatus, 'correct'>, string> = {
  incorrect: "That code isn't right. Check the latest mail and try again.",
  expired: 'That code has expired. Send a new code and try again.',
  exhausted:
    'There were too many wrong tries for that code. Send a new code and try again.',
  missing: 'That code no longer works. Send a new code and try again.',
};

interface CodeRequest {
  email: string;
  subject: string;
  /** What the mail calls the code, such as "sign-in code". */
  codeName: string;
}

function buildCodeMail({ email, codeName }: CodeRequest, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Book Lovers Social code`,
    text: `Your ${codeName} is ${code}\n\n${INSTRUCTIONS}\n\n${FOOTNOTE}\n`,
    html: renderDocument(
      `Your ${codeName}`,
      html`
        <p style="${STYLES.code}">${code}</p>
        <p style="${STYLES.body}">${INSTRUCTIONS}</p>
        <p style="${STYLES.caption}">${FOOTNOTE}</p>
      `,
    ),
  };
}

async function assertWithinFailureLimits(
  context: RequestContext,
  email: string,
): Promise<void> {
  for (const counter of listFailureCounters(email, context.clientIp)) {
    await assertWithinRateLimit(context, ...counter);
  }
}

/** Refunds the mail that was not sent, and returns the error to show. */
async function handleMailFailure(
  context: RequestContext,
  email: string,
  err: unknown,
): Promise<TRPCError> {
  context.logger.warn({ err }, 'Code mail failed');
  for (const counter of listMailCounters(email, context.clientIp)) {
    await refundRateLimit(context, ...counter);
  }
  if (isRecipientRefusal(err)) {
    return new TRPCError({
      code: 'UNPROCESSABLE_CONTENT',
      message: "We couldn't send the code. Check the address and try again.",
    });
  }
  await refundRateLimit(context, MAILS_PER_IP, context.clientIp);
  return new TRPCError({
    code: 'UNPROCESSABLE_CONTENT',
    message:
      "We couldn't send the code. Our mail isn't working right now, so please try again in a few minutes.",
  });
}

/** Stores the code after SMTP accepts it, so a failed resend cancels no code. */
export async function mailCode(
  context: RequestContext,
  request: CodeRequest,
): Promise<void> {
  const { email, subject } = request;
  await consumeRateLimit(context, MAILS_PER_IP, context.clientIp);
  await assertWithinFailureLimits(context, email);
  for (const counter of listMailCounters(email, context.clientIp)) {
    await consumeRateLimit(context, ...counter);
  }

  const code = generateCode();
  try {
    await context.mailer.sendMail(buildCodeMail(request, code));
  } catch (error) {
    throw await handleMailFailure(context, email, error);
  }
  await storeCode(context, subject, code);
}

interface CodeRedemption<Result> {
  /** The address whose failure limits apply. */
  email: string;
  attemptCode: (context: RequestContext) => Promise<CodeStatus>;
  /** If it throws, the transaction rolls back and the code stays usable. */
  onCorrect: (context: RequestContext) => Promise<Result>;
}

/** Checks a code and acts on it in one transaction. */
export async function redeemCode<Result>(
  requestContext: RequestContext,
  { email, attemptCode, onCorrect }: CodeRedemption<Result>,
): Promise<Result> {
  const result = await requestContext.database
    .transaction()
    .execute(async (database) => {
      const context = { ...requestContext, database };
      const status = await attemptCode(context);
      // Checked under the code's row lock, so concurrent guesses cannot exceed them.
      await assertWithinFailureLimits(context, email);
      if (status === 'correct') {
        return onCorrect(context);
      }
      if (status === 'incorrect') {
        for (const counter of listFailureCounters(email, context.clientIp)) {
          await consumeRateLimit(context, ...counter);
        }
      }
      // Returned instead of thrown, so that the counters commit.
      return new TRPCError({ code: 'BAD_REQUEST', message: REFUSALS[status] });
    });
  if (result instanceof TRPCError) {
    throw result;
  }
  return result;
}
