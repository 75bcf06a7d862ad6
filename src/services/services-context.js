import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The device services that the entry point handed in; docs/device-services.md lists them. */
export const useServices = () => use(ServicesContext);
