import type { ReactElement } from 'react';

import { useConnectionStore } from '@/store/connectionStore';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What failed to load, in lower case: "the teams". */
  subject: string;
  onRetry: () => void;
}

export function ErrorState({ subject, onRetry }: ErrorStateProps): ReactElement {
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  return (
    <EmptyState
      icon={hasNetwork ? 'alert' : 'cloud-offline-outline'}
      title={`Couldn’t load ${subject}`}
      message={
        hasNetwork
          ? 'The service isn’t answering right now. Try again in a moment.'
          : 'You’re offline. Check your connection and try again.'
      }
    >
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
