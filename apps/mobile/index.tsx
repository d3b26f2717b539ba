import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getApiUrl } from '@/services/apiUrl';
import { createCrashReporting } from '@/services/crashReporting';
import { createServices } from '@/services/createServices';
import { registerServiceWorker } from '@/services/serviceWorker';

const services = createServices({ apiUrl: getApiUrl(), reporting: createCrashReporting() });

registerRootComponent(() => <App services={services} />);
registerServiceWorker();
