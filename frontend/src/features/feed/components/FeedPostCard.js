import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { Badge, Card, DetailLine, IconCircle, Row, Text } from '@/components';
import { formatRelativeDate, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { countDaysBetween, getToday, toPakistanDate } from '@/utils/dates';

import { extractPlainText, formatSource } from '../markdown';
import { PostDirection } from './PostDirection';

const NEW_POST_DAY_COUNT = 3;

/** @param {{ post: import('@/services/apiTypes').FeedPostSummary }} props */
export function FeedPostCard({ post }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const date = toPakistanDate(post.publishedAt);
  return (
    <Card gap="sm" onPress={() => navigation.navigate(ROUTES.FEED_POST, { postId: post.id })}>
      <Row gap="sm">
        <IconCircle icon={Newspaper} tone="info" size={32} />
        <DetailLine
          variant="captionMedium"
          color="secondary"
          fill
          text={joinDetails(formatRelativeDate(date), formatSource(post.source))}
        />
        {countDaysBetween(date, getToday()) < NEW_POST_DAY_COUNT && (
          <Badge tone="primary" label={t('new')} />
        )}
      </Row>
      <PostDirection title={post.title} gap="sm">
        <Text variant="heading">{post.title}</Text>
        <Text variant="small" color="secondary" numberOfLines={3}>
          {extractPlainText(post.excerpt)}
        </Text>
      </PostDirection>
    </Card>
  );
}
