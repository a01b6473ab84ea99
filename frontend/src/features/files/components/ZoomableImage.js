import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, Row, useBottomInset } from '@/components';
import { createStyles, spacing } from '@/theme';

const MAX_SCALE = 8;
const SCALE_STEP = 2;

/** Keeps the scaled image over the viewport. `offset` is in unscaled points. */
function clampOffset(offset, viewportLength, scale) {
  'worklet';
  const limit = (viewportLength * (scale - 1)) / (2 * scale);
  return clamp(offset, -limit, limit);
}

/** Pinch, drag and double tap. The buttons zoom with one finger. */
export function ZoomableImage({ uri, label }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({
        x: clampOffset(x + changeX / scale.get(), viewport.get().width, scale.get()),
        y: clampOffset(y + changeY / scale.get(), viewport.get().height, scale.get()),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : SCALE_STEP));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offset.get().x, viewport.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, viewport.get().height, scale.get()) },
    ],
  }));

  function multiplyScale(factor) {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  function storeViewport({ nativeEvent: { layout } }) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.viewport} onLayout={storeViewport}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, transformStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              allowDownscaling={false}
              cachePolicy="none"
              contentFit="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={[styles.controls, { bottom: bottomInset + spacing.xl }]}>
        <IconButton
          icon={ZoomOut}
          label={t('zoomOut')}
          onPress={() => multiplyScale(1 / SCALE_STEP)}
        />
        <IconButton icon={ZoomIn} label={t('zoomIn')} onPress={() => multiplyScale(SCALE_STEP)} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.media },
  fill: { flex: 1 },
  controls: { position: 'absolute', alignSelf: 'center' },
}));
