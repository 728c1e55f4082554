import { useMemo } from 'react';
import { isPlaced } from '../../analysis/geometry/route';
import type { Overview } from '../../types/summary';

export const useRoutePoints = ({ traces: { route } }: Overview) =>
  useMemo(() => route?.filter(isPlaced) ?? [], [route]);
