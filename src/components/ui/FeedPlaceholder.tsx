import type { ReactElement } from 'react';

import type { FeedQuery } from '@/hooks/useFeed';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface FeedPlaceholderProps {
  feed: FeedQuery<unknown>;
  /** What the feed holds, in lower case: "the teams". */
  subject: string;
  skeleton?: ReactElement;
}

/** Stands in for a feed that has no data: loading, failed, or not offered by the deployment. */
export function FeedPlaceholder({
  feed,
  subject,
  skeleton = <Skeleton />,
}: FeedPlaceholderProps): ReactElement {
  if (!feed.problem) return skeleton;
  if (feed.problem === 'not-configured') {
    return (
      <EmptyState
        icon="time-outline"
        title="Not available yet"
        message={`Rafters has no source for ${subject} yet. Everything else you choose still shows.`}
      />
    );
  }
  return <ErrorState subject={subject} onRetry={feed.retry} />;
}
