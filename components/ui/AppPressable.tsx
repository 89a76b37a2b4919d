import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playHaptic, type Haptic } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const PRESS_DURATION_MS = 90;

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it dims and scales while pressed, on the UI thread. */
export function AppPressable({ onPress, haptic, style, ...pressableProps }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [pressedStyle] = useState(() => {
    const interpolateTo = (value: number): Animated.AnimatedInterpolation<number> =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
    return {
      opacity: interpolateTo(PRESSED_OPACITY),
      transform: [{ scale: interpolateTo(isMotionReduced ? 1 : PRESSED_SCALE) }],
    };
  });

  function animateTo(toValue: number): void {
    Animated.timing(progress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
