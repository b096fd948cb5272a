import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactElement {
  const [isSigningOut, signOut] = useSignOut();
  return <Button label="Sign out" variant="plain" isBusy={isSigningOut} onPress={signOut} />;
}
