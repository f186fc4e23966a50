import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { getApiBaseUrl } from '@/config/apiBaseUrl';
import { createNativeAdapters } from '@/native/createNativeAdapters';
import { AppRoot } from '@/providers/AppRoot';

const adapters = createNativeAdapters();
const apiBaseUrl = getApiBaseUrl();

function App(): ReactElement {
    return <AppRoot adapters={adapters} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(App);
