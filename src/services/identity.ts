export type IdentityProvider = 'apple' | 'google';

export type IdentityToken =
  | { provider: 'google'; idToken: string }
  | { provider: 'apple'; idToken: string; rawNonce: string };

/** Obtains an ID token from Apple or Google, for `Auth` to exchange. */
export interface Identity {
  /** The providers that this build is configured for, in display order. */
  providers: readonly IdentityProvider[];
  /** Resolves to null when the user cancels. */
  requestToken: (provider: IdentityProvider) => Promise<IdentityToken | null>;
}
