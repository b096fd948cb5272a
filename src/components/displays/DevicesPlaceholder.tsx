import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { DevicesQuery } from '@/hooks/useDevices';

export function DevicesPlaceholder({ query }: { query: DevicesQuery }): ReactElement {
  return query.hasFailed ? (
    <ErrorState subject="your displays" onRetry={query.retry} />
  ) : (
    <Skeleton count={3} height={64} />
  );
}
