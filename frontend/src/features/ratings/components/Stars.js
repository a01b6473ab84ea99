import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Touchable } from '@/components';
import { spacing } from '@/theme';

const STAR_VALUES = [1, 2, 3, 4, 5];

function StarIcon({ isFilled, size }) {
  return (
    <Icon icon={Star} size={size} color={isFilled ? 'star' : 'controlBorder'} isFilled={isFilled} />
  );
}

export function Stars({ value, size = 20 }) {
  const { t } = useTranslation('ratings');
  return (
    <Row accessible role="img" aria-label={t('stars', { count: value })} gap="xs">
      {STAR_VALUES.map((stars) => (
        <StarIcon key={stars} size={size} isFilled={stars <= Math.round(value)} />
      ))}
    </Row>
  );
}

export function StarPicker({ label, value, onChange }) {
  const { t } = useTranslation('ratings');
  return (
    <Row role="radiogroup" aria-label={label} gap="none" justify="center">
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={t('stars', { count: stars })}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={styles.option}
        >
          <StarIcon size={32} isFilled={stars <= value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ option: { padding: spacing.sm } });
