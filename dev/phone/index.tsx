import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/native/createNativeServices';
import { NativeRoot } from '@/native/NativeRoot';

import { App } from '../../app/App';
import { DevMenuItems } from './DevMenuItems';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start with `npm run dev:phone`.');

// Without a token the map has no tiles, and everything else works.
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';
const services = createNativeServices({ apiUrl, mapboxToken });

registerRootComponent(() => (
  <NativeRoot>
    <App services={services}>
      <DevMenuItems apiUrl={apiUrl} />
    </App>
  </NativeRoot>
));
