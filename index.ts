import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/native/createNativeServices';
import { NativeRoot } from '@/native/NativeRoot';

import { App } from './app/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
if (!apiUrl || !mapboxToken) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_MAPBOX_TOKEN must be set when bundling.');
}

const services = createNativeServices({ apiUrl, mapboxToken });

registerRootComponent(() => createElement(NativeRoot, null, createElement(App, { services })));
