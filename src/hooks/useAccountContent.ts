import type { AccountContent } from '@rafters/domain/account/accountContent';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const AccountContentContext = createContext<AccountContent | null>(null);

/** Returns the owner's choices. `ContentGate` renders the owner's screens only once they are loaded. */
export function useAccountContent(): AccountContent {
  return useRequiredContext(AccountContentContext, 'AccountContentContext');
}
