import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppShell } from '@/components/shell/AppShell';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { fontAssets } from '@/constants/fontAssets';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { startApp } from '@/lib/store/lifecycleThunks';

const FONT_SOURCES = { ...fontAssets, ...Ionicons.font };

/** Puts the tabs below any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector((state) => state.lifecycle.startupStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = startupStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {startupStatus === 'ready' ? (
          <AppShell />
        ) : (
          <MessageScreen
            title={t('errors.startupTitle')}
            message={t('errors.startupMessage')}
            actionLabel={t('common.retry')}
            onAction={() => void dispatch(startApp())}
          />
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <MessageScreen
      title={t('errors.renderTitle')}
      message={t('errors.renderMessage')}
      actionLabel={t('common.retry')}
      onAction={() => void retry()}
    />
  );
}
