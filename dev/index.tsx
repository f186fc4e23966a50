import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/providers/AppRoot';

import { createDevAdapters } from './createDevAdapters';
import { getDevApiBaseUrl } from './devApiBaseUrl';
import { registerDevTools } from './registerDevTools';

const adapters = createDevAdapters();
const apiBaseUrl = getDevApiBaseUrl();
registerDevTools(adapters, apiBaseUrl);

function DevApp(): ReactElement {
    return <AppRoot adapters={adapters} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(DevApp);
