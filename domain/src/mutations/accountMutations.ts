import { z } from 'zod';

import { nameSchema } from '../models/primitives';
import { languagePreferenceSchema, notificationKindSchema, themeSchema, type User } from '../models/user';
import { setListMembership } from './setListMembership';

export const accountMutationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setDisplayName'), displayName: nameSchema }),
  z.object({ type: z.literal('setTheme'), theme: themeSchema }),
  z.object({ type: z.literal('setLanguage'), language: languagePreferenceSchema }),
  z.object({
    type: z.literal('setNotificationPreference'),
    kind: notificationKindSchema,
    isEnabled: z.boolean(),
  }),
]);
export type AccountMutation = z.infer<typeof accountMutationSchema>;

export function applyAccountMutation(user: User, mutation: AccountMutation): User {
  switch (mutation.type) {
    case 'setDisplayName':
      return { ...user, displayName: mutation.displayName };
    case 'setTheme':
      return { ...user, theme: mutation.theme };
    case 'setLanguage':
      return { ...user, language: mutation.language };
    case 'setNotificationPreference':
      return {
        ...user,
        disabledNotificationKinds: setListMembership(
          user.disabledNotificationKinds,
          mutation.kind,
          !mutation.isEnabled,
        ),
      };
  }
}
