import { z } from 'zod';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail is accepted. Rejects on a refusal or a timeout. */
  sendMail(mail: Mail): Promise<void>;
}

const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550).max(553),
  // Enhanced status codes 5.7.x are about the sender or the relay's policy.
  response: z
    .string()
    .refine((reply) => !/\b5\.7\.\d/.test(reply))
    .optional(),
});

/** Whether `sendMail` failed because the address permanently takes no mail. */
export function isRecipientRefusal(error: unknown): boolean {
  return recipientRefusalSchema.safeParse(error).success;
}
