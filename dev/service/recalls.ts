import type { RecallItem, RecallSource } from '../../src/types/carApi';
import { CARS } from '../car/profiles';

const WIPER: RecallItem = {
  campaignNumber: '26V-901',
  component: 'Windscreen wiper motor',
  summary:
    'Water can reach the wiper motor’s controller, and the wipers may stop without warning. Poor visibility raises the risk of a crash.',
  remedy: 'A service centre replaces the motor free of charge.',
  reportDate: '2026-03-12',
};

const CAMERA: RecallItem = {
  campaignNumber: '25V-914',
  component: 'Reversing camera',
  summary:
    'After a cold start, the camera’s picture can take up to eight seconds to appear.',
  remedy: 'A software update mends this. No visit is needed.',
  reportDate: '2025-09-04',
};

const RECALLS = {
  [CARS.s.vin]: [WIPER, CAMERA],
  [CARS.y.vin]: [CAMERA],
  [CARS.three.vin]: [],
};

/** Made-up recalls. The Model 3 has none, and for the Model X none are provided. */
export const standInRecalls: RecallSource = async ({ vin }) =>
  RECALLS[vin] ?? 'notProvided';
