import type { Reading } from '../types/reading';
import type { Command, Group, Row } from './command';
import { access, frontTrunk, lock, unlock } from './groups/access';
import { charging } from './groups/charging';
import { climate, climatePower, moreClimate } from './groups/climate';
import { drivers } from './groups/drivers';
import { media } from './groups/media';
import { parkedPower } from './groups/parkedPower';
import { schedules } from './groups/schedules';
import { seats } from './groups/seats';
import { software } from './groups/software';
import { windows } from './groups/windows';

export const EVERYDAY_GROUPS = [access, climate, charging, seats, windows];
export const FURTHER_GROUPS = [
  moreClimate,
  schedules,
  parkedPower,
  media,
  drivers,
  software,
];

/** The commands that the Dashboard offers too. */
export const QUICK_COMMANDS = [lock, unlock, climatePower, frontTrunk];

export function commandsOf(row: Row): Command[] {
  if ('list' in row) {
    return [row.save, row.remove];
  }
  return ('seats' in row ? row.seats : [row]).flat();
}

export const COMMANDS = [...EVERYDAY_GROUPS, ...FURTHER_GROUPS]
  .flatMap(group => group.rows)
  .flatMap(commandsOf);

export const findCommand = (id: string) =>
  COMMANDS.find(command => command.id === id);

export const appliesTo = (command: Command, reading: Reading | undefined) =>
  !command.applies || Boolean(command.applies(reading));

type Test = (command: Command) => boolean;

function narrowRow(row: Row, passes: Test): Row {
  if ('seats' in row) {
    const benches = row.seats.map(bench => bench.filter(passes));
    return { seats: benches.filter(bench => bench.length > 0) };
  }
  return Array.isArray(row) ? row.filter(passes) : row;
}

/** The groups with only the commands that pass, and no row or group left empty. */
export const narrow = (groups: Group[], passes: Test): Group[] =>
  groups
    .map(group => ({
      ...group,
      rows: group.rows
        .filter(row => commandsOf(row).some(passes))
        .map(row => narrowRow(row, passes)),
    }))
    .filter(group => group.rows.length > 0);
