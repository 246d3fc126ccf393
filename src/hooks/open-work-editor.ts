import type { WorkKind } from '@/dtos';
import { startWorkDraft } from '@/stores/work-draft.store';

import type { AppNavigation } from './use-app-navigation';

/** Opens the editor with an empty article or recipe. */
export function openWorkEditor(navigation: AppNavigation, kind: WorkKind): void {
  navigation.navigate('WorkEditor', { draftId: startWorkDraft(kind) });
}
