import { z } from 'zod';

import { languageSchema } from '../localization/localizedText';
import { idSchema } from './primitives';

export const themeSchema = z.enum(['system', 'light', 'dark']);
export type Theme = z.infer<typeof themeSchema>;

export const languagePreferenceSchema = z.enum(['system', ...languageSchema.options]);

export const reminderKindSchema = z.enum(['class_start', 'class_end', 'club', 'event']);
export type ReminderKind = z.infer<typeof reminderKindSchema>;

export const notificationKindSchema = z.enum([...reminderKindSchema.options, 'announcement', 'club_message']);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the first Profile Setup. */
  displayName: z.string(),
  isEmailVerified: z.boolean(),
  theme: themeSchema,
  language: languagePreferenceSchema,
  /** The kinds that the user switched off. */
  disabledNotificationKinds: z.array(notificationKindSchema),
});
export type User = z.infer<typeof userSchema>;
