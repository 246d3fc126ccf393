import { MyWritingScreen } from '@/screens/writing/MyWritingScreen';
import { WorkEditorScreen } from '@/screens/writing/WorkEditorScreen';
import { WorkPreviewScreen } from '@/screens/writing/WorkPreviewScreen';

import { modalOptions } from '../screen-options';

/** The routes for writing articles and recipes. */
export const writingRoutes = {
  MyWriting: { screen: MyWritingScreen, linking: 'writing' },
  WorkEditor: { screen: WorkEditorScreen, linking: 'writing/drafts/:draftId', options: modalOptions },
  WorkPreview: { screen: WorkPreviewScreen, linking: 'writing/drafts/:draftId/preview' },
};
