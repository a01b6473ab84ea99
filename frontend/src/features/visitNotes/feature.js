import { ROUTES } from '@/navigation/routes';

import { VisitNoteEditorScreen } from './screens/VisitNoteEditorScreen';

export default {
  screens: [
    { name: ROUTES.VISIT_NOTE_EDITOR, component: VisitNoteEditorScreen, audiences: ['doctor'] },
  ],
};
