import axios, { AxiosError } from 'axios';

import type { NetworkService } from '@/device/deviceServices';

import { getSettings, watchSetting } from '../phoneState';

/** Applies the `network` setting to every axios instance that is created afterwards. */
export function createFakeNetwork(): NetworkService {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async (config) => {
    if (getSettings().network === 'stalled') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('Request timed out', AxiosError.ECONNABORTED, config);
    }
    const response = getSettings().network === 'online' && (await sendRequest(config));
    // A request that is in flight when the network goes away loses its reply.
    if (!response || getSettings().network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return response;
  };

  return {
    watchOnline(listener) {
      listener(getSettings().network !== 'offline');
      return watchSetting('network', (network) => listener(network !== 'offline'));
    },
  };
}
