import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { TabBar } from './TabBar';

jest.mock('./TabBar', () => ({ TabBar: jest.fn() }));

const renderError = new Error('TabBar failed to render.');

async function renderCrashingApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(TabBar).mockImplementation(() => {
    throw renderError;
  });
  const device = await createTestDevice();
  await renderApp(device);
  return device;
}

it('reports a render error', async () => {
  const device = await renderCrashingApp();

  expect(device.services.reporting.reportError).toHaveBeenCalledWith(renderError, 'Render');
});

it('returns to the app on a retry', async () => {
  await renderCrashingApp();
  jest.mocked(TabBar).mockImplementation(() => null);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});
