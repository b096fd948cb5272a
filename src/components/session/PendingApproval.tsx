import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Access } from './useAccess';

const APPROVAL_LINK_PATTERN = /\/approve\/([\w-]+)/;

/** Opens an approval link that the route guards refused, once the owner has signed in and subscribed. */
export function PendingApproval({ access }: { access: Access }): null {
  const url = useLinkingURL();
  const handledUrlRef = useRef<string>(null);
  const pendingCodeRef = useRef<string>(null);

  useEffect(() => {
    if (access === 'checking') return;
    if (url !== handledUrlRef.current) {
      handledUrlRef.current = url;
      const code = url?.match(APPROVAL_LINK_PATTERN)?.[1];
      if (code && access !== 'owner') pendingCodeRef.current = code;
    }
    if (access === 'owner' && pendingCodeRef.current) {
      router.push({ pathname: '/approve/[code]', params: { code: pendingCodeRef.current } });
      pendingCodeRef.current = null;
    }
  }, [access, url]);
  return null;
}
