import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

test('shows the picked sport in the header after a relaunch', async () => {
  const { device } = await renderApp({ path: '/settings' });
  await pressControl('Sport: Kite');
  await pressControl('Paragliding', 'radio');
  screen.unmount();

  await renderApp({ device, path: '/settings/privacy' });

  expect(screen.getByRole('button', { name: 'Sport: Paragliding' })).toBeOnTheScreen();
});

test('lists every section in the drawer', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Menu');

  const links = await screen.findAllByRole('link', { includeHiddenElements: true });
  expect(links.map((link) => link.props.accessibilityLabel)).toEqual([
    'Track',
    'Live Map',
    'Live List',
    'Friends',
    'My Sessions',
    'High Scores',
    'Settings',
  ]);
});

test('opens Track when launched by an unknown link', async () => {
  await renderApp({ path: '/no/such/screen' });

  expect(await screen.findByRole('heading', { name: 'Track' })).toBeOnTheScreen();
});

test('mounts no second Track for an unknown link while running', async () => {
  await renderApp();

  act(() => router.navigate('/no/such/screen'));

  await screen.findByRole('heading', { name: 'Track' });
  expect(screen.getAllByLabelText('Start', { includeHiddenElements: true })).toHaveLength(1);
});
