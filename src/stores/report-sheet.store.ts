import { create } from 'zustand';

import type { ReportTarget, UserSummary } from '@/dtos';

import { subscribeToAccountChange } from './session.store';

/** What is being reported. The sheet offers to block `author`, which spots and the editors' works do not have. */
export interface ReportSubject extends ReportTarget {
  author?: UserSummary;
}

interface ReportSheetState {
  /** Outlives `isVisible` for the closing animation. */
  subject?: ReportSubject;
  isVisible: boolean;
}

/** What `ReportSheetHost` shows. */
export const useReportSheetStore = create<ReportSheetState>(() => ({ isVisible: false }));

subscribeToAccountChange(() => useReportSheetStore.setState(useReportSheetStore.getInitialState(), true));

/** Opens the report sheet. */
export function openReportSheet(subject: ReportSubject): void {
  useReportSheetStore.setState({ subject, isVisible: true });
}

/** Closes the report sheet. */
export function closeReportSheet(): void {
  useReportSheetStore.setState({ isVisible: false });
}
