import type { CarHosts } from '../../src/types/ports';

export const ROOT = '/car';

const socketBase = (origin: string, root: string) =>
  origin.replace(/^http/, 'ws') + root;

/** Each of the carmaker's hosts stands in under a path of its own. */
export function standInHosts(origin: string, root = ROOT): CarHosts {
  const base = origin + root;
  const owner = (suffix: string) => ({
    auth: `${base}/auth${suffix}`,
    api: `${base}/owner${suffix}`,
    stream: `${socketBase(origin, root)}/streaming/`,
  });
  const world = { auth: `${base}/auth`, token: `${base}/fleet-auth` };
  const china = { auth: `${base}/auth-cn`, token: `${base}/auth-cn` };
  return {
    owner: { world: owner(''), china: owner('-cn') },
    fleet: {
      na: { ...world, api: `${base}/fleet-na` },
      eu: { ...world, api: `${base}/fleet-eu` },
      cn: { ...china, api: `${base}/fleet-cn` },
    },
  };
}

/** Where the stand-in phone finds the cars' radios. */
export const bluetoothAddress = (origin: string, root = ROOT) =>
  `${socketBase(origin, root)}/bluetooth`;
