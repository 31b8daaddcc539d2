import type { Account } from '@bellpack/domain/models/syncData';
import type { AccountMutation } from '@bellpack/domain/mutations/accountMutations';
import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';

import type { IdsAdapter } from '../../adapters/ids';
import { mutationRowSchema, type QueueDatabase, type QueuedMutation } from '../../storage/queueDatabase';
import { catchStorageFailure, StorageError } from '../../storage/storageError';
import type { AppStore } from '../store/appStore';

/** Keeps `queuedMutations` in the store equal to the queue database. */
export interface MutationQueue {
  /** Resolves once `mutation` is on disk. Rejects with StorageError, and changes nothing, if the write fails. */
  enqueueMutation(schoolId: string | null, mutation: AccountMutation | SchoolMutation): Promise<void>;
  removeMutation(mutationId: string): Promise<void>;
  /** Removes the mutations of other users, and those for schools that `account` has no membership in. */
  removeOrphanedMutations(account: Account): Promise<void>;
  recordRefusal(mutationId: string, refusalMessage: string): Promise<void>;
  clearQueue(): Promise<void>;
}

function isOrphaned({ userId, schoolId }: QueuedMutation, { user, memberships }: Account): boolean {
  if (userId !== user.id) return true;
  return schoolId !== null && !memberships.some((membership) => membership.schoolId === schoolId);
}

export function createMutationQueue(
  database: QueueDatabase,
  store: AppStore,
  ids: IdsAdapter,
): MutationQueue {
  function updateQueue(updateMutations: (queuedMutations: QueuedMutation[]) => QueuedMutation[]): void {
    store.updateState({ queuedMutations: updateMutations(store.getState().queuedMutations) });
  }

  // If the delete fails, the next launch resends the mutation and the server ignores the duplicate.
  async function removeMutation(mutationId: string): Promise<void> {
    updateQueue((queue) => queue.filter((queued) => queued.mutationId !== mutationId));
    await catchStorageFailure(database.deleteMutation(mutationId));
  }

  return {
    async enqueueMutation(schoolId, mutation) {
      // Parsing the serialized form yields exactly the value that the server and a later launch will read.
      const queued = mutationRowSchema.parse({
        mutationId: ids.generateId(),
        userId: store.getState().account?.user.id,
        schoolId,
        mutation: JSON.stringify(mutation),
        refusalMessage: null,
      });
      try {
        await database.insertMutation(queued);
      } catch (cause) {
        throw new StorageError(`Failed to insert a mutation of type "${mutation.type}"`, { cause });
      }
      updateQueue((queue) => [...queue, queued]);
    },
    removeMutation,
    async removeOrphanedMutations(account) {
      for (const queued of store.getState().queuedMutations) {
        if (isOrphaned(queued, account)) await removeMutation(queued.mutationId);
      }
    },
    async recordRefusal(mutationId, refusalMessage) {
      await catchStorageFailure(database.writeRefusal(mutationId, refusalMessage));
      updateQueue((queue) =>
        queue.map((queued) => (queued.mutationId === mutationId ? { ...queued, refusalMessage } : queued)),
      );
    },
    async clearQueue() {
      await catchStorageFailure(database.deleteFile());
      updateQueue(() => []);
    },
  };
}
