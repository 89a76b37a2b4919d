import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Mascot } from '@/components/mascot/Mascot';
import { colors } from '@/constants/colors';
import type { Mood } from '@/lib/mascot/artwork';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// A 240° arc of radius 72 around (80, 80), open at the bottom.
const VIEW_BOX = { width: 160, height: 128 };
const ARC_PATH = 'M17.65 116A72 72 0 1 1 142.35 116';
const ARC_LENGTH = (2 * Math.PI * 72 * 240) / 360;
const STROKE_WIDTH = 15;
const MASCOT_RATIO = 0.64;
const SWEEP = { duration: 700, easing: Easing.out(Easing.cubic) };

interface Props {
  percent: number;
  color: string;
  mood: Mood;
  width: number;
}

/** The part over 100% is a second, darker lap over the full arc. */
export function Gauge({ percent, color, mood, width }: Props): ReactElement {
  const sweptPercent = useSharedValue(0);
  useEffect(
    () => sweptPercent.set(withTiming(Math.min(percent, 200), SWEEP)),
    [percent, sweptPercent],
  );

  return (
    <View style={styles.gauge}>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        fill="none"
        strokeLinecap="round"
      >
        <Path d={ARC_PATH} stroke={colors.surface} strokeWidth={STROKE_WIDTH} />
        {percent > 0 && (
          <Arc sweptPercent={sweptPercent} fromPercent={0} color={color} width={STROKE_WIDTH} />
        )}
        {percent > 100 && (
          <>
            <Arc
              sweptPercent={sweptPercent}
              fromPercent={99}
              color={colors.surface}
              width={STROKE_WIDTH}
            />
            <Arc
              sweptPercent={sweptPercent}
              fromPercent={100}
              color={colors.excess}
              width={STROKE_WIDTH}
            />
          </>
        )}
      </Svg>
      <View style={styles.mascot}>
        <Mascot mood={mood} size={width * MASCOT_RATIO} />
      </View>
    </View>
  );
}

interface ArcProps {
  sweptPercent: SharedValue<number>;
  /** The value of `sweptPercent` at which this arc starts to fill. */
  fromPercent: number;
  color: string;
  width: number;
}

function Arc({ sweptPercent, fromPercent, color, width }: ArcProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const filledFraction = Math.min(Math.max((sweptPercent.get() - fromPercent) / 100, 0), 1);
    return { strokeDashoffset: ARC_LENGTH * (1 - filledFraction) };
  });
  return (
    <AnimatedPath
      d={ARC_PATH}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  mascot: { position: 'absolute', bottom: 0 },
});
