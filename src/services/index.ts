import type { Ports } from '../types/ports';
import { withCars } from './cars';
import { withCommands } from './commands';
import { withCore } from './core';
import { withExports, type ExportServices } from './exports';
import { withHistory } from './history';
import { withKeys } from './keys';
import { withRecorder } from './recorder';
import { withRemoval } from './removal';

export type Services = ExportServices;

/**
 * Joins client, database, recorder and stores. Each stage may use the ones
 * before it. None waits for the network, so the app opens on what is stored.
 */
export const createServices = (ports: Ports): Promise<Services> =>
  withCore(ports)
    .then(withCars)
    .then(withKeys)
    .then(withCommands)
    .then(withRecorder)
    .then(withHistory)
    .then(withRemoval)
    .then(withExports);
