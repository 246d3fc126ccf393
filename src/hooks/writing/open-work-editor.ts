import type { WorkKind } from '@/dtos';
import type { AppNavigation } from '@/hooks/use-app-navigation';
import { startWorkDraft } from '@/stores/work-draft.store';

/** Opens the editor with an empty article or recipe. */
export function openWorkEditor(navigation: AppNavigation, kind: WorkKind): void {
  navigation.navigate('WorkEditor', { draftId: startWorkDraft(kind) });
}
