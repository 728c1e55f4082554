import type { SqlDriver } from '../../types/sql';
import history from './001-history';
import logbook from './002-logbook';

/** Append only: a database's version is the number of these that it has run. */
const MIGRATIONS: string[][] = [history, logbook];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {}

/** Brings the database up to date, all or nothing, and gives the version it had. */
export async function migrate(driver: SqlDriver): Promise<number> {
  const [row] = await driver.query('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `The database has version ${version}; this release reads up to ${SCHEMA_VERSION}.`,
    );
  }
  if (version < SCHEMA_VERSION) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await driver.batch(steps.map(sql => ({ sql })));
  }
  return version;
}
