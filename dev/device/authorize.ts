import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import type { Browser, Device } from '../../src/types/device';

const base64Url = (bytes: Uint8Array) =>
  fromByteArray(bytes)
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

/**
 * What the phone's sign-in library does: PKCE and the check of `state`.
 * `showPage` gives the address that the page ended on, or null if it was closed.
 */
export const createAuthorize =
  (
    showPage: (url: string) => Promise<string | null>,
    randomBytes: Device['randomBytes'],
  ): Browser['authorize'] =>
  async request => {
    const state = base64Url(randomBytes(16));
    const verifier = request.pkce ? base64Url(randomBytes(32)) : undefined;
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: request.clientId,
      redirect_uri: request.redirectUri,
      scope: request.scopes.join(' '),
      state,
      ...(verifier && {
        code_challenge: base64Url(sha256(strToU8(verifier))),
        code_challenge_method: 'S256',
      }),
    });

    const callback = await showPage(`${request.authorizeUrl}?${query}`);
    const answer = new URLSearchParams(callback?.split('?')[1]);
    const code = answer.get('code');
    if (!code) {
      return null;
    }
    if (answer.get('state') !== state) {
      throw new Error('The callback belongs to another sign-in.');
    }
    return { code, verifier, issuer: answer.get('issuer') ?? undefined };
  };
