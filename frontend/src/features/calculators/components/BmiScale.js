import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { Row, Stack, Text } from '@/components';
import { createStyles, radius, useTheme } from '@/theme';

import { BMI_CATEGORIES } from '../bmi';

// Where the two open-ended categories are cut off.
const SCALE_MIN = 13;
const SCALE_MAX = 40;
const BAND_HEIGHT = 10;
const MARKER_SIZE = 22;
// Each label has a quarter of the card's width.
const MAX_LABEL_SCALE = 1.2;

function calculateMarkerPercent({ bmi, category }) {
  const domain = [Math.max(category.min, SCALE_MIN), Math.min(category.max, SCALE_MAX)];
  return interpolate(bmi, domain, [10, 90], 'clamp');
}

/** The four adult categories, with a marker at `result` when there is one. */
export function BmiScale({ result }) {
  const { t } = useTranslation('calculators');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('scaleDescription')}
      gap="xs"
      align="flex-start"
      style={styles.scale}
    >
      {BMI_CATEGORIES.map(({ name, tone }) => {
        const isCurrent = result?.category.name === name;
        return (
          <Stack key={name} gap="none" fill>
            <View style={styles.track}>
              <View
                style={[
                  styles.band,
                  { backgroundColor: colors[tone] },
                  !isCurrent && styles.dimmed,
                ]}
              />
              {isCurrent && (
                <View
                  style={[
                    styles.marker,
                    { start: `${calculateMarkerPercent(result)}%`, borderColor: colors[tone] },
                  ]}
                />
              )}
            </View>
            <Text
              variant="captionStrong"
              color={tone}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              isCentered
            >
              {t(`categories.${name}.shortName`)}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              isCentered
            >
              {t(`categories.${name}.range`)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scale: { paddingTop: (MARKER_SIZE - BAND_HEIGHT) / 2 },
  track: { marginBottom: BAND_HEIGHT, justifyContent: 'center' },
  band: { height: BAND_HEIGHT, borderRadius: radius.pill },
  dimmed: { opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
