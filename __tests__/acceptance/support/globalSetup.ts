import { buildBundle } from '../../../dev/preview/bundle';

/** Development is the default, since React reports misuse only there. */
export const bundleMode =
  process.env.BUNDLE === 'production' ? 'production' : 'development';

export default () => buildBundle(bundleMode);
