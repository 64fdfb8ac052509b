import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';

export const MAX_FOLLOW_COUNT = 500;
export const MAX_NAME_RESULT_COUNT = 30;

export const nameSearchSchema = z.object({
  query: createTextSchema({
    label: 'A name',
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
  }),
});
