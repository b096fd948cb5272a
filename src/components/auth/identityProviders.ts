import type { IconName } from '@/components/ui/Icon';
import type { IdentityProvider } from '@/services/identity';

export const IDENTITY_PROVIDERS: Record<IdentityProvider, { name: string; icon: IconName }> = {
  apple: { name: 'Apple', icon: 'logo-apple' },
  google: { name: 'Google', icon: 'logo-google' },
};
