import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import type { ModalProps } from '@/components/ui/AppModal';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useAppDispatch } from '@/lib/store/hooks';
import { PIN_LENGTHS } from '@/lib/store/lock/lockRules';
import { setPin } from '@/lib/store/lock/lockThunks';
import { showSuccessToast } from '@/lib/store/toastSlice';

import { PIN_TILE } from './lockTiles';
import { PinInput } from './PinInput';

/** Asks for a new PIN twice, then saves it. */
export function PinSetupSheet({ isVisible, onClose }: Omit<ModalProps, 'onHidden'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputRef = useRef<OtpInputRef>(null);
  const [pinLength, setPinLength] = useState(PIN_LENGTHS[0]);
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const step = chosenPin === null ? 'choose' : 'confirm';
  const lengthOptions = PIN_LENGTHS.map((length) => ({
    value: String(length),
    label: t('lock.setup.digits', { length }),
  }));

  function resetForm(): void {
    setChosenPin(null);
    setHasMismatch(false);
    inputRef.current?.clear();
  }

  function changeLength(value: string): void {
    resetForm();
    setPinLength(Number(value));
    inputRef.current?.focus();
  }

  async function choosePin(pin: string): Promise<boolean> {
    setChosenPin(pin);
    setHasMismatch(false);
    return true;
  }

  async function confirmPin(pin: string): Promise<boolean> {
    if (pin !== chosenPin) {
      setChosenPin(null);
      setHasMismatch(true);
      return false;
    }
    if (!(await dispatch(setPin(pin)))) return false;

    playHaptic('success');
    dispatch(showSuccessToast(t('lock.setup.saved')));
    onClose();
    return true;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(`lock.setup.${step}.title`)}
      subtitle={t(`lock.setup.${step}.subtitle`)}
      tile={PIN_TILE}
      onClose={onClose}
      onHidden={resetForm}
    >
      <PinInput
        inputRef={inputRef}
        label={t(`lock.setup.${step}.label`)}
        length={pinLength}
        instruction={t(`lock.setup.${step}.instruction`)}
        error={hasMismatch ? t('lock.setup.mismatch') : undefined}
        onSubmit={step === 'choose' ? choosePin : confirmPin}
      />
      <View style={styles.options}>
        {step === 'choose' ? (
          <SegmentedControl
            label={t('lock.setup.length')}
            options={lengthOptions}
            value={String(pinLength)}
            onChange={changeLength}
          />
        ) : (
          <Button variant="link" label={t('lock.setup.restart')} onPress={resetForm} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: spacing.sm },
});
