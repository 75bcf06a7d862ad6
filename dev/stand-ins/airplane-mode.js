import { AxiosError } from 'axios';

/** Cuts an axios adapter off while `isOn()`. A request already out loses its answer, though the server has acted. */
export const withAirplaneMode = (adapter, isOn) => async (config) => {
  const requireSignal = () => {
    if (isOn()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  requireSignal();
  return adapter(config).finally(requireSignal);
};
