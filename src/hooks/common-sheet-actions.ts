import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';

import type { ContentStatus, UserSummary } from '@/dtos';
import { copyText } from '@/services/clipboard.service';
import type { SheetAction } from '@/stores/action-sheet.store';
import { openReportSheet, type ReportSubject } from '@/stores/report-sheet.store';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

/** Creates the menu entry that copies `text`. */
export function createCopyAction(text: string): SheetAction {
  return { label: 'Copy text', icon: Copy, onPress: () => copyText(text, 'Copied') };
}

/** Creates the menu entry that blocks `user` with the result of `useBlockMember`. */
export function createBlockAction(
  user: UserSummary,
  blockMember: (user: UserSummary) => unknown,
): SheetAction {
  return { label: `Block @${user.handle}`, icon: Ban, destructive: true, onPress: () => blockMember(user) };
}

/** Lists the menu entry that edits own content, or none while that content is under review. */
export function listEditActions(status: ContentStatus, label: string, onPress: () => void): SheetAction[] {
  return status === 'visible' ? [{ label, icon: Pencil, onPress }] : [];
}

/** Creates the menu entry that opens the report sheet. */
export function createReportAction(subject: ReportSubject): SheetAction {
  return {
    label: `Report ${getTargetNoun(subject.kind)}`,
    icon: Flag,
    onPress: () => openReportSheet(subject),
  };
}
