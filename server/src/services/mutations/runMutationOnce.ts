import { runInTransaction, type UserContext } from '../../context';
import { appliedMutations } from '../../db/schema/accounts';

/** Records `mutationId` and runs `saveMutation` in one transaction. Does nothing if the id is already recorded. */
export function runMutationOnce<Context extends UserContext>(
  context: Context,
  mutationId: string,
  saveMutation: (transactionContext: Context) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { rowCount } = await transaction.db
      .insert(appliedMutations)
      .values({ userId: context.userId, mutationId, appliedAt: context.clock.getNow() })
      .onConflictDoNothing();
    if (rowCount === 1) await saveMutation(transaction);
  });
}
