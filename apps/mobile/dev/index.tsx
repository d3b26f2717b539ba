import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { consoleReporting } from '@/services/reporting';

const API_PORT = 8000;

/** The API runs on the machine that serves this bundle. */
function getDevApiUrl(): string {
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${host}`).hostname}:${API_PORT}`;
}

const services = createServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  reporting: consoleReporting,
});

registerRootComponent(() => <App services={services} />);
