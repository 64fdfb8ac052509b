import { z } from 'zod';
import { MAX_BIO_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';
import { displayNameSchema } from './display-name';

export const profileSchema = z.object({
  displayName: displayNameSchema,
  bio: createTextSchema({ label: 'Your bio', maxLength: MAX_BIO_LENGTH }),
});

export type Profile = z.infer<typeof profileSchema>;

const privacySettingsSchema = z.object({
  allowsNewConversations: z.boolean(),
  showsRatings: z.boolean(),
  /** Whether others can follow the member and find them by name. */
  isDiscoverable: z.boolean(),
});

export type PrivacySettings = z.infer<typeof privacySettingsSchema>;

function hasAnyField(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

export const privacyChangesSchema = privacySettingsSchema
  .partial()
  .refine(hasAnyField, 'There is nothing to save.');
