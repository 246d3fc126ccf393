import type { WorkCreation, WorkStatus, WorkUpdate } from '@/dtos';

import { api } from './api';

/** Returns a page of the own works with `status`, or of all, last changed first. */
export function listOwnWorks(status?: WorkStatus, cursor?: string, signal?: AbortSignal) {
  return api.get('/writing', { query: { status, cursor }, signal });
}

/** Returns the newest revision of an own work. */
export function getOwnWork(workId: string) {
  return api.get('/writing/{id}', { path: { id: workId } });
}

/** Starts a draft; a repeated `input.clientId` returns the stored work. */
export function createOwnWork(input: WorkCreation) {
  return api.post('/writing', { body: input });
}

/** Replaces the unpublished content of an own work. */
export function saveOwnWork(workId: string, input: WorkUpdate) {
  return api.put('/writing/{id}', { path: { id: workId }, body: input });
}

/** Sends an own work to review. */
export function submitOwnWork(workId: string) {
  return api.put('/writing/{id}/submission', { path: { id: workId } });
}

/** Takes an own work out of review. */
export function withdrawOwnWork(workId: string) {
  return api.delete('/writing/{id}/submission', { path: { id: workId } });
}

/** Discards the unpublished changes to a published work. */
export function discardOwnWorkChanges(workId: string) {
  return api.delete('/writing/{id}/changes', { path: { id: workId } });
}

/** Deletes an own work, including its published revision. */
export function deleteOwnWork(workId: string) {
  return api.delete('/writing/{id}', { path: { id: workId } });
}
