import { useEffect, type ReactElement, type RefObject } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { playHaptic } from '@/components/ui/haptics';
import { useAutoFocus } from '@/components/ui/useAutoFocus';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

export type PinInputRef = RefObject<OtpInputRef | null>;

interface Props {
  inputRef: PinInputRef;
  label: string;
  length: number;
  instruction: string;
  /** Replaces `instruction`. */
  error?: string;
  /** What screen readers hear in place of `error`, each time it changes. */
  announcement?: string;
  isDisabled?: boolean;
  /** Called on the last digit. Resolves to whether the PIN was accepted. */
  onSubmit: (pin: string) => Promise<boolean>;
}

export function PinInput({
  inputRef,
  label,
  length,
  instruction,
  error,
  announcement = error,
  isDisabled = false,
  onSubmit,
}: Props): ReactElement {
  const hasNativeAutoFocus = useAutoFocus(inputRef, !isDisabled);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  useEffect(() => {
    if (announcement !== undefined) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  async function submitPin(pin: string): Promise<void> {
    const isAccepted = await onSubmit(pin);
    inputRef.current?.clear();
    if (isAccepted) return;

    playHaptic('error');
    const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
    shakeOffset.set(withSequence(...steps));
  }

  return (
    <View style={styles.field}>
      <AppText color={error === undefined ? colors.textSecondary : colors.danger} isCentered>
        {error ?? instruction}
      </AppText>
      <Animated.View style={shakeStyle}>
        <OtpInput
          // Remounting applies `autoFocus` again, which reopens the number pad after a block.
          key={String(isDisabled)}
          ref={inputRef}
          type="numeric"
          numberOfDigits={length}
          disabled={isDisabled}
          autoFocus={hasNativeAutoFocus}
          secureTextEntry
          hideStick
          focusColor={colors.selected}
          onFilled={(pin) => void submitPin(pin)}
          textProps={{ allowFontScaling: false }}
          textInputProps={{
            'aria-label': label,
            // The library's defaults would offer codes from text messages.
            autoComplete: 'off',
            textContentType: 'none',
            importantForAutofill: 'no',
            caretHidden: true,
            contextMenuHidden: true,
            style: styles.input,
          }}
          theme={{
            containerStyle: styles.cells,
            pinCodeContainerStyle: styles.cell,
            focusedPinCodeContainerStyle: styles.focusedCell,
            disabledPinCodeContainerStyle: styles.disabledCell,
            pinCodeTextStyle: styles.dot,
          }}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: spacing.xl },
  cells: { justifyContent: 'center', gap: spacing.sm },
  cell: {
    width: 56,
    height: 60,
    flexShrink: 1,
    borderRadius: radius.button,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2 },
  disabledCell: { borderColor: colors.border, backgroundColor: colors.inset },
  // The font's bullet sits below the middle of its line.
  dot: { ...textVariants.gauge, top: -3, color: colors.text },
  // TalkBack skips a view with the library's opacity of 0.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
