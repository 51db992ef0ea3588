import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { createApplication } from '@/application';

import { pressControl } from '../../../dev/testing/renderApp';
import { createTestDevice } from '../../../dev/testing/testDevice';

async function launchWithUnreadableStorage() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  device.preferenceStorage.isLocked = true;
  const { Root } = createApplication(device, { context: getMockContext('app'), location: '/' });
  render(<Root />);
  await screen.findByText('Something went wrong');
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('reports a failed launch', async () => {
  const { crashReporter } = await launchWithUnreadableStorage();

  expect(crashReporter.reportError).toHaveBeenCalledWith(new Error('Storage is locked'));
});

test('launches on a retry once the storage is readable', async () => {
  const device = await launchWithUnreadableStorage();
  device.preferenceStorage.isLocked = false;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});
