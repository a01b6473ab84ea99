import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;
const PRESS_TIMING = { duration: 100 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
