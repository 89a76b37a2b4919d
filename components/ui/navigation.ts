import { router } from 'expo-router';

/** Goes back, or to the Dashboard when a link opened the screen with nothing below it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
