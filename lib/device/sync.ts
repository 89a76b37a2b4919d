import { Platform } from 'react-native';

import type { SyncServices } from '@/lib/services/sync';

import { createApiTransport } from './apiTransport';
import { createGoogleSignIn } from './googleSignIn';
import { network } from './network';

/** Returns null unless the build has an https API address and this platform's Google client id. */
export function createSyncServices(): SyncServices | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const clientId = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  if (!apiUrl?.startsWith('https://') || !clientId) return null;

  return {
    transport: createApiTransport(apiUrl),
    googleSignIn: createGoogleSignIn(clientId),
    network,
  };
}
