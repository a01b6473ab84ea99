import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, QueryView, Row, SectionHeader, SkeletonList, Stack, Text } from '@/components';
import { joinList } from '@/i18n/format';
import { createStyles, radius } from '@/theme';

import { Stars } from './Stars';
import { useRatingDistributionQuery } from '../api/ratingQueries';

const STARS_DESCENDING = [5, 4, 3, 2, 1];

export function RatingDistributionSection({ doctor }) {
  const { t } = useTranslation('ratings');
  const query = useRatingDistributionQuery(doctor.id);
  return (
    <>
      <SectionHeader title={t('title')} />
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={60} />} isCompact>
        {({ countsByStars }) => (
          <Card>
            <Row gap="xl">
              <Stack align="center" gap="xs">
                <Text variant="display">{doctor.rating.toFixed(1)}</Text>
                <Stars value={doctor.rating} size={14} />
                <Text variant="caption" color="secondary">
                  {t('count', { count: doctor.ratingCount })}
                </Text>
              </Stack>
              <Stack gap="xs" fill>
                {STARS_DESCENDING.map((stars) => (
                  <DistributionBar
                    key={stars}
                    stars={stars}
                    count={countsByStars[stars - 1]}
                    totalCount={doctor.ratingCount}
                  />
                ))}
              </Stack>
            </Row>
            <Text variant="caption" color="secondary">
              {t('source')}
            </Text>
          </Card>
        )}
      </QueryView>
    </>
  );
}

function DistributionBar({ stars, count, totalCount }) {
  const { t } = useTranslation('ratings');
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={joinList([t('stars', { count: stars }), t('count', { count })])}
      gap="sm"
    >
      <Text variant="caption" color="secondary" style={styles.digit}>
        {stars}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.star },
}));
