import { MINUTE } from '../../src/utils/clock';
import type { CarState } from './state';

export const INSTALL_MS = 25 * MINUTE;

/** From 0 to 1 while installing, and below 0 before. */
export const installedShare = ({ t, installsAt }: CarState) =>
  (t - (installsAt ?? Infinity)) / INSTALL_MS;

export function updateStatus(state: CarState) {
  if (state.installsAt === null) {
    return state.update ? 'available' : '';
  }
  return installedShare(state) > 0 ? 'installing' : 'scheduled';
}

export function installUpdate(state: CarState) {
  if (state.update && installedShare(state) >= 1) {
    state.firmware = state.update;
    state.update = null;
    state.installsAt = null;
  }
}
