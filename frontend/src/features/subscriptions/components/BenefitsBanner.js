import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconText, Row, Text } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

const BENEFITS = ['doctor', 'family', 'noRenewal'];

export function BenefitsBanner() {
  const { t } = useTranslation('subscriptions');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <View style={styles.circle} />
      <Row>
        <View style={styles.icon}>
          <Icon icon={HousePlus} size={24} color="onHero" />
        </View>
        <Text role="heading" variant="heading" color="onHero" fill>
          {t('benefits.title')}
        </Text>
      </Row>
      {BENEFITS.map((benefit) => (
        <IconText key={benefit} icon={Check} color="onHero" text={t(`benefits.${benefit}`)} />
      ))}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' },
  icon: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.heroControl },
  circle: {
    position: 'absolute',
    top: -70,
    end: -50,
    width: 180,
    height: 180,
    borderRadius: radius.pill,
    backgroundColor: colors.heroCircle,
  },
}));
