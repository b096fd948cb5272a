import { Platform } from 'react-native';

import { AuthError } from '../auth';
import type { Identity } from '../identity';
import type { AppleSettings, GoogleSettings } from './oauthRequests';

export interface OAuthSettings {
  apple?: AppleSettings;
  google?: GoogleSettings;
}

/** Offers the providers that have settings. A TV has no browser and offers none. */
export function createOAuthIdentity(settings: OAuthSettings): Identity {
  const { apple, google }: OAuthSettings = Platform.isTV ? {} : settings;
  return {
    providers: [...(apple ? ['apple' as const] : []), ...(google ? ['google' as const] : [])],
    // The import is deferred because expo-auth-session throws on import on tvOS.
    requestToken: async (provider) => {
      if (provider === 'apple' && apple)
        return (await import('./oauthRequests')).requestAppleToken(apple);
      if (provider === 'google' && google)
        return (await import('./oauthRequests')).requestGoogleToken(google);
      throw new AuthError('method-unavailable', `Provider "${provider}" has no settings`);
    },
  };
}
