import { api } from './api';

/** Returns the name and contact details of whoever runs the server. */
export function getOperator() {
  return api.get('/operator');
}
