import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { getApiUrl } from '@/device/apiUrl';
import { createPhoneDevice } from '@/device/phone/createPhoneDevice';

const appProps = { device: createPhoneDevice(), apiUrl: getApiUrl() };

registerRootComponent(() => createElement(App, appProps));
