import type { Media, Work, WorkContent } from '@/dtos';
import {
  createEmptyWorkForm,
  createWorkContent,
  createWorkForm,
  type WorkForm,
} from '@/utils/writing/work-form';

import { WORK_FORMATS, type WorkFormat } from './work';

/** The app's work form, with the fields that only staff have. A removed file is null. */
export interface WorkValues extends Omit<WorkForm, 'cover'> {
  cover: Media | null;
  coverAltText: string;
  video: Media | null;
  episodeNumber: string;
  reason: string;
}

/** Returns the values of `work`, or of a new work of `format`. */
export function createWorkValues(format: WorkFormat, work?: Work): WorkValues {
  const { kind, section } = WORK_FORMATS[format];
  return {
    ...(work ? createWorkForm(work) : { ...createEmptyWorkForm(kind), section, verdict: undefined }),
    cover: work?.cover ?? null,
    coverAltText: work?.cover?.altText ?? '',
    video: work?.video ?? null,
    episodeNumber: String(work?.content.episodeNumber ?? ''),
    reason: '',
  };
}

/** Converts `values` for the server. An unchanged video keeps the poster that `savedWork` gives it. */
export function convertWorkValues(
  values: WorkValues,
  savedWork?: Work,
): { content: WorkContent; reason: string } {
  const { cover, coverAltText, video, episodeNumber, reason, ...form } = values;
  const savedVideo = savedWork?.content.video;
  const newVideo = video ? { key: video.key } : undefined;
  const content = {
    ...createWorkContent({ ...form, cover: cover ? { ...cover, altText: coverAltText } : undefined }),
    video: video?.key === savedVideo?.key ? savedVideo : newVideo,
    episodeNumber: Number(episodeNumber) || undefined,
  };
  return { content, reason };
}

/** Converts a server field name, such as `content.steps.0.timerSeconds`, to its name in WorkValues. */
export function mapWorkFieldName(serverName: string): string {
  return serverName
    .replace(/^content\./, '')
    .replace('timerSeconds', 'timerMinutes')
    .replace('cover.altText', 'coverAltText')
    .replace(/^(cover|video)\..+/, '$1');
}
