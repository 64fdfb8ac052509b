import { z } from 'zod';
import { MAX_BIO_LENGTH } from '../limits';
import { createTextSchema } from '../text/text-schema';
import { containsSlur } from '../text/word-filter';
import { displayNameSchema } from './display-name';

/** Piped, so that the filter never reads a text that is over its length limit. */
function refuseSlurs(
  schema: z.ZodString,
  label: string,
): z.ZodType<string, string> {
  return schema.pipe(
    z
      .string()
      .refine(
        (text) => !containsSlur(text),
        `${label} has a word that our house rules don't allow.`,
      ),
  );
}

const bioSchema = createTextSchema({
  label: 'Your bio',
  maxLength: MAX_BIO_LENGTH,
});

export const profileSchema = z.object({
  displayName: refuseSlurs(displayNameSchema, 'Your name'),
  bio: refuseSlurs(bioSchema, 'Your bio'),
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

/** Only the edited fields, so that a device with an old copy undoes nothing. */
export const profileChangesSchema = profileSchema.partial();
