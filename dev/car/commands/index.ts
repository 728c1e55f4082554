import { ZodError } from 'zod';
import type { Car } from '../state';
import { bodyCommands } from './body';
import { chargingCommands } from './charging';
import { climateCommands } from './climate';
import type { Command } from './command';
import { scheduleCommands } from './schedules';
import { screenCommands } from './screen';
import { securityCommands } from './security';

const COMMANDS = new Map<string, Command>(
  Object.entries({
    ...bodyCommands,
    ...chargingCommands,
    ...climateCommands,
    ...scheduleCommands,
    ...screenCommands,
    ...securityCommands,
  }),
);

/** The reason is `invalid_command` or `invalid_field` for a malformed request. */
export function runCommand(car: Car, name: string, body: unknown) {
  const run = COMMANDS.get(name) ?? (() => 'invalid_command');
  try {
    const reason = run(car, body) ?? '';
    return { result: reason === '', reason };
  } catch (error) {
    if (error instanceof ZodError) {
      return { result: false, reason: 'invalid_field' };
    }
    throw error;
  }
}
