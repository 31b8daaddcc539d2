import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAdapters } from '../providers/AdaptersProvider';
import type { AppStage } from '../services/store/selectors';
import { navigationRef } from './navigation';
import { parseJoinLink } from './parseJoinLink';

/**
 * Opens Join School for an incoming join link. A new user scans the link before signing up, so it is
 * kept until `stage` has that route. NavigationContainer's `linking` option would discard it.
 */
export function useJoinLinks(stage: AppStage): void {
  const { incomingLinks } = useAdapters();
  const pendingParamsRef = useRef<Partial<JoinLinkParams>>(null);

  const openPendingLink = useEffectEvent(() => {
    const params = pendingParamsRef.current;
    if (!params || stage === 'signedOut' || stage === 'loadingSchool') return;
    pendingParamsRef.current = null;
    navigationRef.navigate('JoinSchool', params);
  });

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const params = url && parseJoinLink(url);
      if (!params) return;
      pendingParamsRef.current = params;
      openPendingLink();
    }

    void incomingLinks.getInitialUrl().then(handleUrl);
    return incomingLinks.subscribe(handleUrl);
  }, [incomingLinks]);

  useEffect(() => openPendingLink(), [stage]);
}
