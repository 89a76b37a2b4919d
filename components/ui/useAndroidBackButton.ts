import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes the back button from the navigator while the calling component is mounted. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
