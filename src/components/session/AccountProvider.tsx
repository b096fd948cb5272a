import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { connectAccount, createAccount, type Session } from '@/store/account';

/** Connects the account of `session`, which must keep its identity while the user is the same. */
export function AccountProvider({
  session,
  children,
}: {
  session: Session | null;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const account = useMemo(() => session && createAccount(services, session), [services, session]);
  useEffect(() => (account ? connectAccount(account) : undefined), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}
