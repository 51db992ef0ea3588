import { createAction, type Dispatch, type Reducer } from '@reduxjs/toolkit';

import type { AppServices } from '@/lib/appServices';

/** The services own this state; `state.services` mirrors it for display. */
function getMirroredValues(services: AppServices) {
  return {
    account: services.account.state,
    settings: services.settings.state,
    preferences: services.preferences,
    isOnline: services.isOnline,
    isForeground: services.isForeground,
    recording: services.recorder.state,
    live: services.livePublisher.state,
    liveConnection: services.livePublisher.connection,
    locationAccess: services.locationMonitor.access,
    ownFix: services.locationMonitor.latestFix,
    batteryLevelPct: services.batteryMonitor.levelPct,
    batteryToast: services.batteryMonitor.pendingToast,
    pendingRequests: services.requestQueue.pending,
  };
}

type MirroredValues = ReturnType<typeof getMirroredValues>;
type ServiceState = { [Name in keyof MirroredValues]: ReturnType<MirroredValues[Name]['get']> };

const serviceStateChanged = createAction<Partial<ServiceState>>('services/changed');

export function createServiceReducer(services: AppServices): Reducer<ServiceState> {
  const initialState = Object.fromEntries(
    Object.entries(getMirroredValues(services)).map(([name, value]) => [name, value.get()]),
  ) as ServiceState;
  return (state = initialState, action) =>
    serviceStateChanged.match(action) ? { ...state, ...action.payload } : state;
}

export function mirrorServices(services: AppServices, dispatch: Dispatch): void {
  for (const [name, value] of Object.entries(getMirroredValues(services))) {
    value.subscribe(() => dispatch(serviceStateChanged({ [name]: value.get() })));
  }
}
