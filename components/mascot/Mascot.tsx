import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  useReducedMotion,
} from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import { buildMascotLayers, type Mood } from '@/lib/mascot/artwork';

const BREATH_MS = 1900;
const BREATH_SCALE = 1.025;
const BLINK_INTERVAL_MS = 3600;
const BLINK_MS = 80;
const REPEAT_FOREVER = -1;

export const Mascot = memo(function Mascot({
  mood,
  size,
}: {
  mood: Mood;
  size: number;
}): ReactElement {
  const { figureSvg, eyesSvg, canBlink } = buildMascotLayers(mood);
  const isMotionReduced = useReducedMotion();
  const bodyScale = useSharedValue(1);
  const eyeScale = useSharedValue(1);

  useEffect(() => {
    if (isMotionReduced) return;
    const blink = withSequence(
      withTiming(0.1, { duration: BLINK_MS }),
      withTiming(1, { duration: BLINK_MS }),
    );
    bodyScale.set(
      withRepeat(withTiming(BREATH_SCALE, { duration: BREATH_MS }), REPEAT_FOREVER, true),
    );
    eyeScale.set(withRepeat(withDelay(BLINK_INTERVAL_MS, blink), REPEAT_FOREVER));
  }, [bodyScale, eyeScale, isMotionReduced]);

  const breathStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: bodyScale.get() }] }));
  const blinkStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: canBlink ? eyeScale.get() : 1 }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.figure, { width: size, height: size }, breathStyle]}>
      <SvgXml xml={figureSvg} width={size} height={size} />
      <Animated.View style={[styles.eyes, blinkStyle]}>
        <SvgXml xml={eyesSvg} width={size} height={size} />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  figure: { transformOrigin: 'bottom', pointerEvents: 'none' },
  eyes: { ...StyleSheet.absoluteFill, transformOrigin: '50% 41%' },
});
