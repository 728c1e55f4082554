import type { TFunction } from 'i18next';
import { CarError, failedWith } from './carError';
import { SECOND } from './clock';
import { Refusal } from './refusal';

const COUNTED_IN_SECONDS = 300;

/** Such as "Try again in 30 s". Rounds up, so that it is never too early. */
export function waitText(ms: number, t: TFunction): string {
  const seconds = Math.max(1, Math.ceil(ms / SECOND));
  const minutes = Math.ceil(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const long = hours
    ? t('units.hoursMinutes', { hours, minutes: minutes % 60 })
    : t('units.minutes', { minutes });
  return t('errors.tryAgainIn', {
    wait: seconds > COUNTED_IN_SECONDS ? long : t('units.seconds', { seconds }),
  });
}

/** Any error in plain words, with the service's own where ours cannot name the cause. */
export function errorText(error: unknown, t: TFunction, now: number): string {
  if (error instanceof Refusal) {
    return error.message;
  }
  if (!(error instanceof CarError)) {
    return t('errors.unknown');
  }
  if (error.retryAt && error.retryAt > now) {
    return waitText(error.retryAt - now, t);
  }
  const text = t(`errors.${error.reason}`);
  const vague = failedWith(error, 'badRequest', 'signInFailed', 'carFault');
  return vague && error.detail
    ? t('errors.withDetail', { text, detail: error.detail })
    : text;
}
