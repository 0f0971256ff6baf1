import { jest } from '@jest/globals';
import axios, { AxiosError } from 'axios';

export const MAPBOX_STYLE = {
  version: 8,
  projection: { name: 'globe' },
  sprite: 'mapbox://sprites/mapbox/streets-v12',
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {
    composite: {
      type: 'vector',
      url: 'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2',
    },
  },
  layers: [{ id: 'land', type: 'background' }],
};

let bodiesByEndpoint = {};

/** Replaces the transport of every axios client that is created after this module has loaded. */
export const sendRequest = jest.fn(async (config) => {
  const data = bodiesByEndpoint[`${config.method.toUpperCase()} ${config.url}`];
  if (data === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return { status: 200, data, headers: { 'x-total-count': String(data.length) }, config };
});
axios.defaults.adapter = sendRequest;

/** Sets the reply bodies, keyed like `GET /me`. Any other request fails as if offline. */
export function stubReplies(bodies) {
  bodiesByEndpoint = bodies;
}
