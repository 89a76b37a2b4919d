import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstRun } from '@/lib/store/selectors';

// No route is a native modal: on iOS one would be drawn over the lock screen and the toasts.
const PUSHED = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
} as const;
const FULL_SHEET = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;
const PARTIAL_SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactElement {
  const isFirstRun = useAppSelector(selectIsFirstRun);
  return (
    <Stack screenOptions={PUSHED}>
      <Stack.Protected guard={!isFirstRun}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="commitment/[id]" options={FULL_SHEET} />
        <Stack.Screen name="occurrence/[commitmentId]/[month]" options={PARTIAL_SHEET} />
        <Stack.Screen name="month/[month]" options={PARTIAL_SHEET} />
        <Stack.Screen name="paywall" options={FULL_SHEET} />
        <Stack.Screen name="income" />
        <Stack.Screen name="profiles" />
        <Stack.Screen name="reminders" />
        <Stack.Screen name="app-lock" />
        <Stack.Screen name="sync" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="export" />
        <Stack.Screen name="share-summary" />
      </Stack.Protected>
      <Stack.Protected guard={isFirstRun}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
