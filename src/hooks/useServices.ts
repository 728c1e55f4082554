import { createContext, useContext, type Context } from 'react';
import type { Services } from '../services';
import type { NativeViews } from '../types/nativeViews';

export const ServicesContext = createContext<Services | null>(null);
export const NativeViewsContext = createContext<NativeViews | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) {
    throw new Error('This component must be rendered inside <App>.');
  }
  return value;
}

export const useServices = () => useProvided(ServicesContext);
export const useNativeViews = () => useProvided(NativeViewsContext);
