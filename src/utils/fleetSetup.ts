import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Device } from '../types/device';

export const FLEET_REGIONS = ['na', 'eu', 'cn'] as const;

export const DEVELOPER_PAGE = 'https://developer.tesla.com/dashboard';
export const KEY_FILE_NAME = 'com.tesla.3p.public-key.pem';

/** The owner API allows no other, and Android hands no other back to the app. */
export const APP_REDIRECT = 'tesla://auth/callback';

export const keyFileAddress = (domain: string) =>
  `https://${domain}/.well-known/appspecific/${KEY_FILE_NAME}`;

export const pairingLink = (domain: string, vin: string) =>
  `https://tesla.com/_ak/${domain}?vin=${vin}`;

export const isWebAddress = (address: string) => /^https?:\/\//i.test(address);

const bareDomain = (text: string) =>
  text.replace(/^https?:\/\//, '').replace(/\/.*/, '');

export const credentialsSchema = (t: TFunction, platform: Device['platform']) =>
  z.object({
    clientId: z.string().trim().regex(/^\S+$/, t('fleet.invalid.clientId')),
    clientSecret: z.string().trim().min(1, t('fleet.invalid.clientSecret')),
    domain: z
      .string()
      .trim()
      .toLowerCase()
      .overwrite(bareDomain)
      .regex(z.regexes.domain, t('fleet.invalid.domain')),
    redirectUri: z
      .string()
      .trim()
      .regex(/^[a-z][\w+.-]*:\/\/\S+$/i, t('fleet.invalid.redirectUri'))
      .refine(
        uri => platform === 'ios' || isWebAddress(uri) || uri === APP_REDIRECT,
        t('fleet.invalid.redirectScheme'),
      ),
    region: z.enum(FLEET_REGIONS),
  });

export type PasteFault = 'noCode' | 'declined' | 'wrongState';

function parameterOf(address: string, name: string): string | undefined {
  const value = new RegExp(`(?:^|[?&])${name}=([^&#\\s]+)`).exec(address)?.[1];
  try {
    return value && decodeURIComponent(value);
  } catch {
    return undefined;
  }
}

/** The code in the address that a sign-in ended on, if that sign-in was ours. */
export function readCallback(
  address: string,
  awaitedState: string | undefined,
): { code: string } | { fault: PasteFault } {
  const code = parameterOf(address.trim(), 'code');
  if (!code) {
    return { fault: parameterOf(address, 'error') ? 'declined' : 'noCode' };
  }
  return awaitedState && parameterOf(address, 'state') === awaitedState
    ? { code }
    : { fault: 'wrongState' };
}
