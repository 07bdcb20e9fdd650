import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the object from `createServices`, which thunks get as their extra argument. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useDevice() {
  return useServices().device;
}
