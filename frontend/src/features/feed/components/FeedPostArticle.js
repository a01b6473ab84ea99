import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, ListCard, ListItem, Stack, Text } from '@/components';
import { formatDate, joinDetails } from '@/i18n/format';
import { isWebLink, openWebLink } from '@/services/links';
import { toPakistanDate } from '@/utils/dates';

import { estimateReadingMinutes, formatSource } from '../markdown';
import { MarkdownBody } from './MarkdownBody';
import { PostDirection } from './PostDirection';

/** A post as professionals read it. A draft has no `publishedAt`. */
export function FeedPostArticle({ post: { title, body, source, publishedAt, editedAt } }) {
  const { t } = useTranslation('feed');
  const sourceLinkProps = isWebLink(source) && {
    role: 'link',
    trailing: <Icon icon={ExternalLink} color="secondary" />,
    onPress: () => openWebLink(source),
  };
  return (
    <>
      <Card gap="lg">
        <Stack gap="xs">
          <PostDirection title={title}>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </PostDirection>
          <Text variant="small" color="secondary">
            {joinDetails(
              publishedAt && formatDate(toPakistanDate(publishedAt)),
              t('readingTime', { count: estimateReadingMinutes(body) }),
              editedAt && t('edited', { date: formatDate(toPakistanDate(editedAt)) }),
            )}
          </Text>
        </Stack>
        <Divider />
        <PostDirection title={title}>
          <MarkdownBody markdown={body} />
        </PostDirection>
      </Card>
      {Boolean(source) && (
        <ListCard>
          <ListItem
            icon={BookOpen}
            tone="info"
            title={t('source')}
            subtitle={formatSource(source)}
            {...sourceLinkProps}
          />
        </ListCard>
      )}
    </>
  );
}
