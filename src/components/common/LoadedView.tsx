import type { ReactNode } from 'react';
import type { Loaded } from '../../hooks/useLoaded';
import ErrorCard from './ErrorCard';
import Skeleton from './Skeleton';

interface Props<T> {
  loaded: Loaded<T>;
  /** Null is always empty. By default, so is a list with no items. */
  isEmpty?(data: NonNullable<T>): boolean;
  empty?: ReactNode;
  children(data: NonNullable<T>): ReactNode;
}

const hasNoItems = (data: unknown) => Array.isArray(data) && data.length === 0;

const LoadedView = <T,>({
  loaded: { data, error, reload },
  isEmpty = hasNoItems,
  empty,
  children,
}: Props<T>) => {
  if (error) {
    return <ErrorCard error={error} onRetry={reload} />;
  }
  if (data === undefined) {
    return <Skeleton />;
  }
  return data === null || isEmpty(data) ? empty : children(data);
};

export default LoadedView;
