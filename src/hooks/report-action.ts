import Flag from 'lucide-react-native/icons/flag';

import type { SheetAction } from '@/stores/action-sheet.store';
import { openReportSheet, type ReportSubject } from '@/stores/report-sheet.store';
import { getTargetNoun } from '@/utils/moderation-text';

/** Creates the menu entry that opens the report sheet. */
export function createReportAction(subject: ReportSubject): SheetAction {
  return {
    label: `Report ${getTargetNoun(subject.kind)}`,
    icon: Flag,
    onPress: () => openReportSheet(subject),
  };
}
