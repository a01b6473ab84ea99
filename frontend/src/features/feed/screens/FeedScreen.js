import Newspaper from 'lucide-react-native/icons/newspaper';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { Button, QueryList, Screen, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { useFeedPostsQuery } from '../api/feedQueries';
import { FeedPostCard } from '../components/FeedPostCard';

export function FeedScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useFeedPostsQuery();
  const writeButton = (
    <Button
      size="large"
      icon={SquarePen}
      label={t('write')}
      onPress={() => navigation.navigate(ROUTES.ADMIN_FEED_POST_EDITOR)}
    />
  );
  return (
    <Screen title={t('title')} isScrollable={false} footer={isAdmin && writeButton}>
      <QueryList
        query={query}
        skeleton={<SkeletonList bodyHeight={56} />}
        renderItem={(post) => <FeedPostCard post={post} />}
        emptyState={{
          icon: Newspaper,
          title: t('empty.title'),
          message: t(isAdmin ? 'empty.adminMessage' : 'empty.message'),
        }}
      />
    </Screen>
  );
}
