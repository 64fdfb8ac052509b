import { z } from 'zod';
import { MAX_BIO_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';
import { displayNameSchema } from './display-name';

export const profileSchema = z.object({
  displayName: displayNameSchema,
  bio: createTextSchema({ label: 'Your bio', maxLength: MAX_BIO_LENGTH }),
});

export type Profile = z.infer<typeof profileSchema>;
