/** The part of expo-notifications that the app uses: its own enums, and mocks of its native calls. */
export {
  AndroidImportance,
  AndroidNotificationVisibility,
} from 'expo-notifications/build/NotificationChannelManager.types';
export { IosAuthorizationStatus } from 'expo-notifications/build/NotificationPermissions.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';
export { PermissionStatus } from 'expo';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const getPresentedNotificationsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
