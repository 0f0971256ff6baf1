import { AxiosError, getAdapter, type AxiosInstance } from 'axios';

import { createHttpClient } from '@/services/api/httpClient';

import { watchSetting } from '../simulator/settingsStore';

/** The app's HTTP client, whose requests fail, in flight too, while the simulator is offline. */
export function createSimulatedHttpClient(apiUrl: string): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  const sendRequest = getAdapter('xhr');

  httpClient.defaults.adapter = async (config) => {
    const disconnection = new AbortController();
    const unsubscribe = watchSetting('isOnline', (isOnline) => {
      if (!isOnline) disconnection.abort();
    });
    const signal = config.signal
      ? AbortSignal.any([config.signal as AbortSignal, disconnection.signal])
      : disconnection.signal;
    try {
      disconnection.signal.throwIfAborted();
      return await sendRequest({ ...config, signal });
    } catch (error) {
      if (!disconnection.signal.aborted) throw error;
      throw new AxiosError('The simulator is offline.', AxiosError.ERR_NETWORK, config);
    } finally {
      unsubscribe();
    }
  };
  return httpClient;
}
