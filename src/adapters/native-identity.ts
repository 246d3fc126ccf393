import * as AppleAuthentication from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isSuccessResponse } from 'react-native-nitro-google-signin';

import type { IdentityAdapter, IdentityCredential, IdentityProvider } from './identity';

const GOOGLE_WEB_CLIENT_ID: string = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
const GOOGLE_IOS_CLIENT_ID: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const APPLE_CANCELLATION_CODE = 'ERR_REQUEST_CANCELED';

async function listProviders(): Promise<IdentityProvider[]> {
  const providers: IdentityProvider[] = [];
  if (GOOGLE_WEB_CLIENT_ID && (Platform.OS !== 'ios' || GOOGLE_IOS_CLIENT_ID)) providers.push('google');
  if (await AppleAuthentication.isAvailableAsync()) providers.push('apple');
  return providers;
}

async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  GoogleOneTapSignIn.configure({
    webClientId: GOOGLE_WEB_CLIENT_ID,
    iosClientId: GOOGLE_IOS_CLIENT_ID,
    nonce,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (!isSuccessResponse(response)) return null;
  // Only the id token is needed, so no Google session stays on the device.
  await GoogleOneTapSignIn.signOut();
  return { idToken: response.data.idToken, displayName: response.data.user.givenName ?? undefined };
}

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const credential = await AppleAuthentication.signInAsync({ nonce, requestedScopes: [FULL_NAME, EMAIL] });
    if (!credential.identityToken) throw new Error('The Apple credential has no identityToken');
    return {
      idToken: credential.identityToken,
      displayName: credential.fullName?.givenName ?? undefined,
      authorizationCode: credential.authorizationCode ?? undefined,
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === APPLE_CANCELLATION_CODE) return null;
    throw error;
  }
}

/** Signs in through the native Google and Apple modules. Only the given name is passed on, for privacy. */
export const nativeIdentity: IdentityAdapter = {
  listProviders,
  requestCredential: (provider, nonce) =>
    provider === 'google' ? requestGoogleCredential(nonce) : requestAppleCredential(nonce),
};
