import type { Vehicle } from '../types/vehicle';
import { defineTable, flag, plain, type Sql } from './table';

export const vehiclesTable = defineTable<Vehicle>('vehicles', {
  vin: plain,
  id: plain,
  streamId: plain,
  displayName: plain,
  model: plain,
  modelYear: plain,
  state: plain,
  needsSigning: flag,
  lastSeenAt: plain,
});

export const vehicles = (sql: Sql) => ({
  /** In the order in which they became known. */
  all: () => vehiclesTable.select(sql, 'ORDER BY rowid'),
  /** Adds or updates these cars, and leaves all others. */
  save: (cars: Vehicle[]) =>
    sql.write(
      cars.flatMap(car => [
        vehiclesTable.add(car),
        vehiclesTable.update(car, 'vin = ?', [car.vin]),
      ]),
    ),
});
