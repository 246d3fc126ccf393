/** The outside accounts that a member can sign in with. */
export type IdentityProvider = 'google' | 'apple';

/** What a provider returns as proof of a sign-in. */
export interface IdentityCredential {
  idToken: string;
  displayName?: string;
  authorizationCode?: string;
}

/** Presents the sign-in dialogs of Google and Apple. */
export interface IdentityAdapter {
  /** Lists the providers that this device and build support. */
  listProviders: () => Promise<IdentityProvider[]>;
  /** Resolves to a credential whose token carries `nonce`, or to null when the member cancels. */
  requestCredential: (provider: IdentityProvider, nonce: string) => Promise<IdentityCredential | null>;
}
