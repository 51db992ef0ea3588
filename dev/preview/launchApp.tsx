import { registerRootComponent } from 'expo';

import { createApplication } from '@/application';

import { applyLaunchState, createPreviewControls } from './controls';
import { createPreviewDevice } from './device/previewDevice';
import { suppressClicksAfterDrags } from './dragClicks';
import { PhoneChrome } from './PhoneChrome';

/** Runs the app's routes on the browser stand-ins. */
export async function launchApp(): Promise<void> {
  suppressClicksAfterDrags();
  const device = createPreviewDevice();
  const { services, Root } = createApplication(device, { context: require.context('../../app') });
  device.location.defineTask(services.handleFixes);
  await applyLaunchState(services);
  registerRootComponent(() => (
    <>
      <Root />
      <PhoneChrome clock={device.clock} />
    </>
  ));
  window.preview = createPreviewControls(device, services);
}
