import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../analysis/geometry/plane';

/** The size of the view that is given `onLayout`. Undefined until it has one. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    setSize(known =>
      // A page that another one covers may be laid out with no size.
      !width || (known?.width === width && known.height === height)
        ? known
        : { width, height },
    );
  }, []);
  return { size, onLayout };
}
