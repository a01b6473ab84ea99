import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Stack, Text } from '@/components';
import { formatNumber } from '@/i18n/format';
import { createStyles, radius, spacing } from '@/theme';

import { DAY_PERIODS } from '../doseSchedule';

export const PERIOD_ICONS = { morning: Sunrise, noon: Sun, evening: Sunset, night: Moon };

/** One period of the day, tinted when it has a dose. `children` go below its name. */
export function PeriodTile({ period, hasDose, amountLabel, children, ...props }) {
  const { t } = useTranslation('medications');
  const styles = useStyles();
  const color = hasDose ? 'primary' : 'secondary';
  return (
    <Stack gap="xs" style={[styles.tile, hasDose && styles.activeTile]} {...props}>
      <Row gap="xs" justify="center" wrap>
        <Icon icon={PERIOD_ICONS[period]} color={color} />
        {Boolean(amountLabel) && (
          <Text variant="bodyStrong" color={color}>
            {amountLabel}
          </Text>
        )}
      </Row>
      <Text variant="captionMedium" color={color} isCentered>
        {t(`periods.${period}`)}
      </Text>
      {children}
    </Stack>
  );
}

/** The amounts at morning, noon, evening and night. Other schedules have no pictograms. */
export function DosePictograms({ schedule }) {
  const { t } = useTranslation('medications');
  if (!schedule?.amounts) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {DAY_PERIODS.map((period) => {
        const amount = schedule.amounts[period] ?? 0;
        return (
          <PeriodTile
            key={period}
            accessible
            role="img"
            aria-label={`${t(`periods.${period}`)}: ${amount}`}
            period={period}
            hasDose={amount > 0}
            amountLabel={amount > 0 ? formatNumber(amount) : '–'}
          />
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '45%' : 0,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  activeTile: { backgroundColor: colors.primaryTint },
}));
