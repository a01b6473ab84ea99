import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '@/theme';

import { Card } from '../Card';
import { Row, Stack } from '../Stack';

const PULSE_OPACITY = 0.5;
const PULSE_DURATION_MS = 800;

/** A pulsing group of `SkeletonBlock`s, announced as loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={pulseStyle}
    >
      <Stack>{children}</Stack>
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, isRound }) {
  const { colors } = useTheme();
  const borderRadius = isRound ? radius.pill : radius.control;
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** Cards with an avatar and two lines. `bodyHeight` adds a block below them in each card. */
export function SkeletonList({ count = 4, bodyHeight }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={44} height={44} isRound />
            <Stack gap="sm" fill>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="85%" height={12} />
            </Stack>
          </Row>
          {bodyHeight !== undefined && <SkeletonBlock height={bodyHeight} />}
        </Card>
      ))}
    </Skeleton>
  );
}

/** A card of labelled fields. */
export function SkeletonForm({ fieldCount = 4 }) {
  return (
    <Skeleton>
      <Card gap="lg">
        {Array.from({ length: fieldCount }, (_, index) => (
          <Stack key={index} gap="sm">
            <SkeletonBlock width="35%" />
            <SkeletonBlock height={52} />
          </Stack>
        ))}
      </Card>
    </Skeleton>
  );
}
