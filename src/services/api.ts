import { createApi } from './create-api';
import { sendRequest } from './http-client';

/**
 * Calls the server. Routes, parameters, bodies and results are typed from the OpenAPI file.
 *
 * @example api.post('/posts/{id}/comments', { path: { id }, body: { clientId, text } })
 */
export const api = createApi(sendRequest);
