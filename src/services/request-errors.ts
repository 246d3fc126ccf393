import { AxiosError } from 'axios';
import { z } from 'zod';

import { ApiError, FALLBACK_ERROR_MESSAGE, NO_RESPONSE_STATUS } from './api-error';

const NO_RESPONSE_MESSAGES = {
  offline: 'This needs a connection. Check yours and try again.',
  timeout: 'That took too long. Please try again.',
  cancelled: 'That was cancelled.',
};

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).catch({}),
});

/** Creates the error of a request that got no response. The outbox retries such an error. */
export function createNoResponseError(code: keyof typeof NO_RESPONSE_MESSAGES): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code, message: NO_RESPONSE_MESSAGES[code] });
}

/** Converts a failed request to an ApiError, for the app and the console. */
export function convertAxiosError({ response, code }: AxiosError): ApiError {
  if (code === AxiosError.ERR_CANCELED) return createNoResponseError('cancelled');
  if (code === AxiosError.ETIMEDOUT) return createNoResponseError('timeout');
  if (!response) return createNoResponseError('offline');
  const refusal = refusalSchema.safeParse(response.data).data;
  return new ApiError(
    response.status,
    refusal ?? { code: 'unexpected_response', message: FALLBACK_ERROR_MESSAGE },
  );
}
