import type { ReportInput } from '@/dtos';
import { removeCachedTarget } from '@/queries/moderation/remove-cached-target';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { isNotFoundError } from '@/services/api-error';
import { createReport } from '@/services/moderation.service';
import { showToast } from '@/stores/toast.store';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

import type { OutboxHandler } from '../types';

/** Sends a report. Cards of its target can be anywhere, so every query is invalidated. */
export const reportHandler: OutboxHandler<{ report: ReportInput; authorId?: string }> = {
  noun: { singular: 'report', plural: 'reports' },
  // It shares the partition of a block of the author: a block that arrived first would hide the target.
  getPartition: ({ report, authorId }) => `block:${authorId ?? report.target.id}`,

  async send({ report }, { queryClient, signal }) {
    try {
      await createReport(report, signal);
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
      showToast(`That ${getTargetNoun(report.target.kind)} was already gone, so we couldn’t report it.`);
    }
    await waitForRunningFetches(queryClient, []);
    removeCachedTarget(queryClient, report.target);
    void queryClient.invalidateQueries();
  },

  onDiscard: (_payload, { queryClient }) => void queryClient.invalidateQueries(),
};
