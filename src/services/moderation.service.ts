import type { AppealInput, CaseActionInput, CaseStatus, ReportInput } from '@/dtos';

import { api } from './api';

/** Which cases the queue lists. */
export interface CaseFilter {
  status: CaseStatus;
  query: string;
}

/** Files a report. A repeat changes nothing. */
export function createReport(body: ReportInput, signal: AbortSignal) {
  return api.post('/reports', { body, signal });
}

/** Returns a page of the member's notices. */
export function listNotices(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/me/moderation-notices', { query: { cursor }, signal });
}

/** Returns one notice of the member. */
export function getNotice(noticeId: string, signal: AbortSignal) {
  return api.get('/me/moderation-notices/{id}', { path: { id: noticeId }, signal });
}

/** Returns the notice of the member's current suspension. */
export function getSuspension(signal: AbortSignal) {
  return api.get('/me/suspension', { signal });
}

/** Appeals a notice. */
export function appealNotice(noticeId: string, body: AppealInput) {
  return api.put('/me/moderation-notices/{id}/appeal', { path: { id: noticeId }, body });
}

/** Returns a page of the moderation queue. */
export function listCases(filter: CaseFilter, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/staff/cases', { query: { ...filter, cursor }, signal });
}

/** Returns a case with its reports. */
export function getCase(caseId: string, signal: AbortSignal) {
  return api.get('/staff/cases/{id}', { path: { id: caseId }, signal });
}

/** Applies a moderator's action to a case. */
export function decideCase(caseId: string, body: CaseActionInput) {
  return api.post('/staff/cases/{id}/actions', { path: { id: caseId }, body });
}
