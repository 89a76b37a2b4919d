import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tones } from '@/constants/colors';
import {
  GUTTER,
  HEADER_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  shadows,
  spacing,
} from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { restoreOccurrence } from '@/lib/store/records/occurrenceThunks';
import { toastDismissed, type Toast } from '@/lib/store/toastSlice';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTabBarInset } from './useTabBarInset';

const TOAST_DURATION_MS = 5000;
const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: colors.linkInverse },
  info: { name: 'information-circle', color: tones.blue.tint },
  error: { name: 'alert-circle', color: tones.coral.fill },
} as const;

export function ToastHost({ isInModal = false }: { isInModal?: boolean }): ReactElement | null {
  const toast = useAppSelector((state) => state.toast);
  return toast && <ToastView toast={toast} isInModal={isInModal} />;
}

/** Keeps the toast clear of the keyboard, the tab bar, a screen's back button and its footer. */
function useToastPosition(isInModal: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [rootSegment] = useSegments();

  if (isInModal || isKeyboardVisible) return { top: insets.top + spacing.sm };
  return rootSegment === '(tabs)' ? { bottom: tabBarInset } : { top: insets.top + HEADER_HEIGHT };
}

function ToastView({ toast, isInModal }: { toast: Toast; isInModal: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const position = useToastPosition(isInModal);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  function undoEdit(): void {
    dispatch(toastDismissed());
    if (toast.undoRecord) dispatch(restoreOccurrence(toast.undoRecord));
  }

  return (
    <View style={[styles.toast, position]}>
      <AppPressable role="status" onPress={() => dispatch(toastDismissed())} style={styles.content}>
        <Icon {...TOAST_ICONS[toast.tone]} />
        <AppText color={colors.textInverse} style={styles.message}>
          {toast.message}
        </AppText>
      </AppPressable>
      {toast.undoRecord && (
        <AppPressable onPress={undoEdit} style={styles.undo}>
          <AppText color={colors.linkInverse} isBold>
            {t('common.undo')}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg - 2,
  },
  message: { flex: 1 },
  undo: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
