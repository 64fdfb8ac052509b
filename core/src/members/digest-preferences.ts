import { z } from 'zod';

export const digestPreferencesSchema = z.object({
  isEnabled: z.boolean(),
  frequency: z.enum(['daily', 'weekly']),
});

export type DigestPreferences = z.infer<typeof digestPreferencesSchema>;
export type DigestFrequency = DigestPreferences['frequency'];
