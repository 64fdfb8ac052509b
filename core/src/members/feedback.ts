import { z } from 'zod';
import { MAX_FEEDBACK_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';

export const feedbackSchema = z.object({
  body: createTextSchema({
    label: 'Your feedback',
    minLength: 1,
    maxLength: MAX_FEEDBACK_LENGTH,
  }),
});
