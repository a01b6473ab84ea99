import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  getVisibleData,
  QueryView,
  Row,
  Screen,
  SkeletonList,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { useDeleteFeedPostMutation, useFeedPostQuery } from '../api/feedQueries';
import { FeedPostArticle } from '../components/FeedPostArticle';

export function FeedPostScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const { postId } = route.params;
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useFeedPostQuery(postId);
  const deletePost = useDeleteFeedPostMutation();
  const confirmation = useDisclosure();

  function leaveIfDeleted() {
    if (!deletePost.isSuccess) return;
    showToast(t('delete.done'));
    navigation.goBack();
  }

  const adminActions = (
    <Row gap="sm" wrap>
      <Button
        size="large"
        variant="danger"
        icon={Trash2}
        label={t('common:actions.delete')}
        onPress={confirmation.open}
      />
      <Button
        fill
        size="large"
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate(ROUTES.ADMIN_FEED_POST_EDITOR, { postId })}
      />
    </Row>
  );
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={isAdmin && getVisibleData(query) && adminActions}
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={360} />}>
        {(post) => <FeedPostArticle post={post} />}
      </QueryView>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.action')}
        isLoading={deletePost.isPending}
        onConfirm={() => deletePost.mutate(postId, { onSuccess: confirmation.close })}
        onClose={confirmation.close}
        onClosed={leaveIfDeleted}
      />
    </Screen>
  );
}
