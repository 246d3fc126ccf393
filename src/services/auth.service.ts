import type { IdentityProvider } from '@/adapters/identity';
import type {
  EmailChangeRequest,
  LoginRequest,
  PasswordResetConfirmation,
  ProviderLoginRequest,
  SignUpRequest,
} from '@/dtos';

import { api } from './api';

/** A Google or Apple login request, with the provider that issued its token. */
export interface ProviderLogin extends ProviderLoginRequest {
  provider: IdentityProvider;
}

/** Creates an account; rejects with `under_age` for anyone under 18. */
export function signUp(body: SignUpRequest) {
  return api.post('/auth/signup', { body });
}

/** Creates a session from an email address and a password. */
export function logIn(body: LoginRequest) {
  return api.post('/auth/login', { body });
}

/** Requests the single-use nonce that a provider's id token must carry. */
export function createNonce() {
  return api.post('/auth/nonce');
}

/** Creates a session from an id token; rejects with `birth_date_required` for a new identity without `birthDate`. */
export function logInWithProvider({ provider, ...body }: ProviderLogin) {
  return api.post(`/auth/${provider}`, { body });
}

/** Mails a reset code to `email` if it is a verified address. */
export function requestPasswordReset(email: string) {
  return api.post('/auth/password-reset', { body: { email } });
}

/** Sets a new password and creates a session. */
export function confirmPasswordReset(body: PasswordResetConfirmation) {
  return api.post('/auth/password-reset/confirm', { body });
}

/** Mails a code to a new address, which stays pending until it is verified. */
export function changeEmail(body: EmailChangeRequest) {
  return api.put('/me/email', { body });
}

/** Mails a new code to the pending or unverified address. */
export function requestEmailVerification() {
  return api.post('/me/email/verification');
}

/** Verifies the address that received `code`. */
export function confirmEmailVerification(code: string) {
  return api.post('/me/email/verification/confirm', { body: { code } });
}
