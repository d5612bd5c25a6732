import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { getApiUrl } from '@/device/apiUrl';
import { createBrowserDevice } from './standIns/createBrowserDevice';

const appProps = { device: createBrowserDevice(), apiUrl: getApiUrl() };

registerRootComponent(() => createElement(App, appProps));
