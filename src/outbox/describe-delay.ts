import { NO_RESPONSE_STATUS, type ApiError } from '@/services/api-error';

/** Explains a transient error without asking the member to try again, since the outbox does that. */
export function describeDelay({ status, code }: ApiError): string {
  if (code === 'storage_unavailable') return 'We can’t store photos or videos right now.';
  if (status === 429) return 'That was a lot at once, so this has to wait a little.';
  if (status === NO_RESPONSE_STATUS || status === 408) return 'We can’t reach Sepal right now.';
  return 'Something’s wrong on our side right now.';
}
