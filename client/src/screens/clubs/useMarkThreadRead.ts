import type { ClubThread } from '@bellpack/domain/api/clubMessages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

/** Marks the loaded messages of a thread as read while its screen is visible. */
export function useMarkThreadRead({ id: threadId, messageCount }: ClubThread): void {
  const saveSchoolMutation = useSchoolMutation();
  const isFocused = useIsFocused();
  const isVisible = useAppStatus() === 'active' && isFocused;
  const hasLoadedUnreadMessages = useActiveSchool().personalData.unreadClubThreads.some(
    (unreadThread) => unreadThread.threadId === threadId && unreadThread.messageCount <= messageCount,
  );

  useEffect(() => {
    if (isVisible && hasLoadedUnreadMessages) {
      void saveSchoolMutation({ type: 'markClubThreadRead', threadId, messageCount });
    }
  }, [isVisible, hasLoadedUnreadMessages, threadId, messageCount, saveSchoolMutation]);
}
