import { ROUTES } from '@/navigation/routes';

import { FeedPostEditorScreen } from './screens/FeedPostEditorScreen';
import { FeedPostScreen } from './screens/FeedPostScreen';
import { FeedScreen } from './screens/FeedScreen';

const READERS = ['doctor', 'pharmacist', 'admin'];

export default {
  screens: [
    { name: ROUTES.FEED, component: FeedScreen, audiences: READERS },
    { name: ROUTES.FEED_POST, component: FeedPostScreen, audiences: READERS },
    { name: ROUTES.ADMIN_FEED_POST_EDITOR, component: FeedPostEditorScreen, audiences: ['admin'] },
  ],
};
