import type { ReactNode } from 'react';
import ScreenBoundary from '../components/frame/ScreenBoundary';

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
