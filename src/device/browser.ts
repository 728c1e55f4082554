import { Linking } from 'react-native';
import { authorize, type AuthorizeResult } from 'react-native-app-auth';
import type { Browser } from '../types/device';

/** With the code exchange skipped, the callback's other parameters have this name. */
type Callback = AuthorizeResult & {
  additionalParameters?: Record<string, string>;
};

/**
 * The library has no code for a cancelled sign-in. Android says "User cancelled
 * flow", iOS gives AppAuth's error -3, and the page itself `login_cancelled`.
 */
const CANCELLED = /cancelled|appauth\.general\D*-3\b/i;

/** Android reports the page's error as `code`, and its description as the message. */
const isCancelled = (error: unknown) =>
  error instanceof Error &&
  (CANCELLED.test(error.message) ||
    ('code' in error && error.code === 'login_cancelled'));

export const browser: Browser = {
  async authorize(request) {
    try {
      const callback: Callback = await authorize({
        serviceConfiguration: {
          authorizationEndpoint: request.authorizeUrl,
          tokenEndpoint: request.tokenUrl,
        },
        clientId: request.clientId,
        redirectUrl: request.redirectUri,
        scopes: request.scopes,
        usePKCE: request.pkce,
        useNonce: false,
        skipCodeExchange: true,
        // The browser keeps no login, so signing out of the app is enough.
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
      });
      return {
        code: callback.authorizationCode,
        verifier: callback.codeVerifier,
        issuer: callback.additionalParameters?.issuer,
      };
    } catch (error) {
      if (isCancelled(error)) {
        return null;
      }
      throw error;
    }
  },
  open: url => Linking.openURL(url),
};
