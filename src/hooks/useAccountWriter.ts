import { useCallback } from 'react';

import type { AccountDatabase } from '@/services/database';
import { playHaptic } from '@/services/haptics';
import { useConnectionStore } from '@/store/connectionStore';
import { showToast } from '@/store/toastStore';
import { TimeoutError, withTimeout } from '@/utils/withTimeout';

import { useAccount } from './useAccount';

const WRITE_TIMEOUT_MS = 8000;

/** Resolves to whether the server has stored the change. It never rejects. */
export type AccountWriter = (
  write: (database: AccountDatabase) => Promise<void>,
) => Promise<boolean>;

function reportFailure(message: string): false {
  playHaptic('error');
  showToast({ message, isError: true });
  return false;
}

/**
 * Returns the function through which screens change the account. Firestore shows a change at once
 * and rolls it back if the server refuses; this tells the owner when that happens.
 */
export function useAccountWriter(): AccountWriter {
  const { database } = useAccount();
  return useCallback(
    async (write) => {
      // Firestore would queue the write in memory only, and lose it when the app closes.
      if (!useConnectionStore.getState().hasNetwork)
        return reportFailure('You’re offline, so that change wasn’t saved.');
      try {
        await withTimeout(write(database), WRITE_TIMEOUT_MS);
        return true;
      } catch (error) {
        console.warn('Account write failed', error);
        return reportFailure(
          error instanceof TimeoutError
            ? 'That change hasn’t been saved yet. Keep Rafters open and check your connection.'
            : 'That change couldn’t be saved. Try again.',
        );
      }
    },
    [database],
  );
}
