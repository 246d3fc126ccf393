/** What a member reads when an error has no sentence of its own. */
export const FALLBACK_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** The `status` of an ApiError whose request got no response. */
export const NO_RESPONSE_STATUS = 0;

/** An error whose `message` is written for the member. */
export class UserFacingError extends Error {}

/** A failed request. Its `message` and `fields` are written for the member. */
export class ApiError extends UserFacingError {
  readonly status: number;
  /** The server's code, or `offline`, `timeout`, `cancelled` or `unexpected_response`. */
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, refusal: { code: string; message: string; fields?: Record<string, string> }) {
    super(refusal.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = refusal.code;
    this.fields = refusal.fields ?? {};
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return [NO_RESPONSE_STATUS, 408, 429].includes(this.status) || this.status >= 500;
  }
}

/** Tests whether `error` is an ApiError, and one with `code` if that is given. */
export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** Tests whether `error` says that its target is deleted or hidden, or has a malformed id, as from a truncated link. */
export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && (error.status === 404 || 'id' in error.fields);
}

/** Turns a 404 into null, which replaces a cached copy that would otherwise show again offline. */
export function convertNotFoundToNull(error: unknown): null {
  if (isNotFoundError(error)) return null;
  throw error;
}

/** Returns a sentence about any error that is fit to show to the member. */
export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : FALLBACK_ERROR_MESSAGE;
}
