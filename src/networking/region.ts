import type { FleetRegion } from '../types/ports';
import { credentialsOf } from './endpoints';
import type { Reply } from './transport';
import type { Wire } from './wire';

/** China's tokens are its own, so a token never moves there or back. */
const SISTER_REGIONS: Partial<Record<FleetRegion, FleetRegion>> = {
  na: 'eu',
  eu: 'na',
};

/** Moves to the Fleet region whose address the reply names, if it is one of ours. */
export async function moveRegion(
  { hosts, vault }: Wire,
  { text }: Reply,
): Promise<boolean> {
  const credentials = credentialsOf(await vault.open());
  const region = SISTER_REGIONS[credentials.region];
  const named = /https?:\/\/[^\s,"]+/.exec(text)?.[0];
  if (!region || named !== hosts.fleet[region].api) {
    return false;
  }
  await vault.update({
    credentials: { ...credentials, region },
    registered: false,
  });
  return true;
}
