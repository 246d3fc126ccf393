import type { MapBounds, SpotInput, SpotType, SpotUpdate } from '@/dtos';

import { api } from './api';

/** Which spots to list, and where to measure their distance from. */
export interface SpotFilter {
  query?: string;
  type?: SpotType;
  lat?: number;
  lon?: number;
}

export type MarkerFilter = MapBounds & { zoom: number; type?: SpotType };

/** Returns the pins and clusters inside the bounds. */
export function getMapMarkers(filter: MarkerFilter, signal: AbortSignal) {
  return api.get('/map/markers', { query: filter, signal });
}

/** Returns a page of spots, nearest first. */
export function listSpots(filter: SpotFilter, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/spots', { query: { ...filter, cursor }, signal });
}

/** Returns one spot. */
export function getSpot(spotId: string, signal: AbortSignal) {
  return api.get('/spots/{id}', { path: { id: spotId }, signal });
}

/** Returns a page of the posts at a spot. */
export function listSpotPosts(spotId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/spots/{id}/posts', { path: { id: spotId }, query: { cursor }, signal });
}

/** Adds a spot; a repeated `input.clientId` returns the stored spot. */
export function createSpot(input: SpotInput) {
  return api.post('/spots', { body: input });
}

/** Changes the given fields of an own spot. */
export function updateSpot(spotId: string, changes: SpotUpdate) {
  return api.patch('/spots/{id}', { path: { id: spotId }, body: changes });
}

/** Deletes an own spot. */
export function deleteSpot(spotId: string) {
  return api.delete('/spots/{id}', { path: { id: spotId } });
}
