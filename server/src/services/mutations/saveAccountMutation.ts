import type { AccountMutation } from '@bellpack/domain/mutations/accountMutations';
import { eq } from 'drizzle-orm';

import type { UserContext } from '../../context';
import { notificationPreferences, users } from '../../db/schema/accounts';
import { setDisplayName } from '../accounts/setDisplayName';
import { runMutationOnce } from './runMutationOnce';

function writeMutation(context: UserContext, mutation: AccountMutation): Promise<unknown> {
  const { db, userId } = context;
  switch (mutation.type) {
    case 'setDisplayName':
      return setDisplayName(context, mutation.displayName);
    case 'setTheme':
      return db.update(users).set({ theme: mutation.theme }).where(eq(users.id, userId));
    case 'setLanguage':
      return db.update(users).set({ language: mutation.language }).where(eq(users.id, userId));
    case 'setNotificationPreference':
      return db
        .insert(notificationPreferences)
        .values({ userId, kind: mutation.kind, isEnabled: mutation.isEnabled })
        .onConflictDoUpdate({
          target: [notificationPreferences.userId, notificationPreferences.kind],
          set: { isEnabled: mutation.isEnabled },
        });
  }
}

export function saveAccountMutation(
  context: UserContext,
  mutationId: string,
  mutation: AccountMutation,
): Promise<void> {
  return runMutationOnce(context, mutationId, async (transaction) => {
    await writeMutation(transaction, mutation);
  });
}
