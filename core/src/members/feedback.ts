import { z } from 'zod';
import { idSchema } from '../id-schema';
import { MAX_FEEDBACK_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';

export const feedbackSchema = z.object({
  /** Sending an id again replaces that feedback's text. */
  id: idSchema.optional(),
  body: createTextSchema({
    label: 'Your feedback',
    minLength: 1,
    maxLength: MAX_FEEDBACK_LENGTH,
  }),
});

export type Feedback = z.infer<typeof feedbackSchema>;
