import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components';
import { joinDetails } from '@/i18n/format';

export function RatingLabel({ doctor: { rating, ratingCount } }) {
  const { t } = useTranslation('ratings');
  const isRated = ratingCount > 0;
  return (
    <Row gap="xs">
      <Icon icon={Star} size={14} color={isRated ? 'warning' : 'secondary'} />
      <Text variant="caption" color="secondary">
        {isRated ? joinDetails(rating.toFixed(1), t('count', { count: ratingCount })) : t('none')}
      </Text>
    </Row>
  );
}
