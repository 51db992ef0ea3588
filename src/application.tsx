import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { Provider } from 'react-redux';

import type { DeviceServices } from '@/device/deviceServices';
import { ServicesContext } from '@/hooks/useServices';
import { createAppServices } from '@/lib/appServices';
import { createAppStore } from '@/store/store';

type RouterProps = Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'>;

/** Composes the app from a device and the routes: `{ context: require.context('./app') }`. */
export function createApplication(device: DeviceServices, routerProps: RouterProps) {
  const services = createAppServices(device);
  const store = createAppStore(services);

  function Root() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <ExpoRoot {...routerProps} />
        </Provider>
      </ServicesContext>
    );
  }

  return { services, store, Root };
}
