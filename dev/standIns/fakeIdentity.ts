import type { Identity, IdentityProvider, IdentityToken } from '@/services/identity';

import { promptForChoice } from './StandInPrompt';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };
/** Firebase refuses to merge a provider's unverified address into an existing account. */
const UNVERIFIED_EMAIL = 'unverified@example.com';

/** The Auth emulator accepts a JSON object of claims as an ID token. */
function createToken(provider: IdentityProvider, email: string): IdentityToken {
  const claims = { sub: `${provider}-${email}`, email, email_verified: email !== UNVERIFIED_EMAIL };
  const idToken = JSON.stringify(claims);
  return provider === 'apple' ? { provider, idToken, rawNonce: 'nonce' } : { provider, idToken };
}

export const fakeIdentity: Identity = {
  providers: ['apple', 'google'],
  requestToken: async (provider) => {
    const choice = await promptForChoice(`Test ${PROVIDER_NAMES[provider]} account`, [
      `${provider}-user@example.com`,
      UNVERIFIED_EMAIL,
      'Fail',
      'Cancel',
    ]);
    if (choice === 'Fail') throw new Error(`The fake provider "${provider}" was told to fail`);
    return choice === 'Cancel' ? null : createToken(provider, choice);
  },
};
