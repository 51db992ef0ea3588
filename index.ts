import { registerRootComponent } from 'expo';

import { createApplication } from '@/application';
import { createPhoneDevice } from '@/device/adapters/phoneDevice';

const device = createPhoneDevice();
const { services, Root } = createApplication(device, { context: require.context('./app') });

// At the top level, because the system can launch the app for fixes without mounting any view.
device.location.defineTask(services.handleFixes);

registerRootComponent(Root);
