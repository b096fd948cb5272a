import type { ReactElement, ReactNode } from 'react';

import { AccountContentContext } from '@/hooks/useAccountContent';
import { useContentStore } from '@/store/contentStore';

/** Renders `fallback` until the account's content has come from the device cache or the server. */
export function ContentGate({
  fallback,
  children,
}: {
  fallback: ReactElement;
  children: ReactNode;
}): ReactElement {
  const content = useContentStore((state) => state.content);
  return content ? (
    <AccountContentContext value={content}>{children}</AccountContentContext>
  ) : (
    fallback
  );
}
