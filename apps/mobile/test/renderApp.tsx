import { act, cleanup, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/ServicesContext';

import { resetStores } from './storeResets';
import type { TestDevice } from './testDevice';

/** Starts the app, with its real routes, on `device`. */
export function renderApp(device: TestDevice, initialUrl = '/') {
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>{children}</ServicesContext>
    ),
  });
}

/** Discards the running app's memory and starts the app on `device`. */
export async function restartApp(device: TestDevice, initialUrl = '/') {
  await cleanup();
  resetStores();
  return renderApp(device, initialUrl);
}

/** Changes the connection of a device whose app is running. */
export function setAppOnline(device: TestDevice, isOnline: boolean) {
  return act(async () => device.setOnline(isOnline));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
