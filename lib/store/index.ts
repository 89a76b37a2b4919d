import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import { registerListeners } from './listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A store without listeners reacts to nothing: it plans no reminders and starts no sync. */
export function createAppStore(services: Services, { hasListeners = true } = {}): AppStore {
  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  if (hasListeners) registerListeners(listener.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });
}
