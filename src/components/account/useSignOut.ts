import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastStore';

export function useSignOut(): [isSigningOut: boolean, signOut: () => void] {
  const { auth } = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function signOut(): void {
    setIsSigningOut(true);
    auth.signOut().catch(() => {
      setIsSigningOut(false);
      showToast({ message: 'Couldn’t sign out. Try again.', isError: true });
    });
  }
  return [isSigningOut, signOut];
}
