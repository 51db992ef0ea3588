import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';

import { baseApi } from '@/api/baseApi';
import type { AppServices } from '@/lib/appServices';

import { localApi } from './localApi';
import { createServiceReducer, mirrorServices } from './serviceState';
import { invalidateOnSessionChange } from './sessionApi';
import { toastSlice } from './toastSlice';

export function createAppStore(services: AppServices) {
  const store = configureStore({
    reducer: {
      services: createServiceReducer(services),
      toast: toastSlice.reducer,
      [baseApi.reducerPath]: baseApi.reducer,
      [localApi.reducerPath]: localApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk every cached track on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, localApi.middleware),
    // The default waits for an animation frame, and a backgrounded app draws none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  mirrorServices(services, store.dispatch);
  invalidateOnSessionChange(services, store.dispatch);
  // `onOnline` refetches every mounted query, so a reconnect waits for the foreground.
  setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) => {
    const { isOnline, isForeground } = services;
    const reportConnection = () => {
      if (!isOnline.get()) dispatch(onOffline());
      else if (isForeground.get() && !store.getState().api.config.online) dispatch(onOnline());
    };
    const subscriptions = [isOnline, isForeground].map((value) =>
      value.subscribe(reportConnection),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  });

  // One account must never see what was cached for another.
  let cacheOwnerId = services.account.getUserId();
  services.account.state.subscribe(() => {
    if (cacheOwnerId === services.account.getUserId()) return;
    cacheOwnerId = services.account.getUserId();
    store.dispatch(baseApi.util.resetApiState());
    store.dispatch(localApi.util.resetApiState());
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
