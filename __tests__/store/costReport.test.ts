import { loadCostReport } from '../../src/store/costReport';
import { VIN } from '../support/builders';
import { emptyDatabase } from '../support/database';
import {
  createChargeSamples,
  createDrive,
  createFlatTariff,
  createPlace,
  TEST_DEVICE,
} from '../support/logbook';
import { storeRecording } from '../support/samples';

let database;

const loadReport = () =>
  loadCostReport({ database, device: TEST_DEVICE }, VIN, {
    from: '2026-06-01',
    to: '2026-06-30',
  });

const savePriceFrom = day =>
  database.places.save(createPlace({ tariffs: [createFlatTariff(0.5, day)] }));

/** Two charges of 12 kWh, and a drive of 100 km that took 20 kWh. */
beforeEach(async () => {
  database = await emptyDatabase();
  for (const day of ['2026-06-05', '2026-06-20']) {
    const startedAt = Date.parse(`${day}T10:00Z`);
    await storeRecording(database, createChargeSamples(startedAt, 60), {
      id: day,
      kind: 'charge',
      startedAt,
    });
  }
  const drive = createDrive('2026-06-10T08:00Z', 100, 200);
  await database.recordings.save({
    ...drive,
    stats: { ...drive.stats, energyNetKwh: 20 },
  });
});

it('has no cost figures while no charge is priced', async () => {
  expect(await loadReport()).toMatchObject({
    amount: null,
    pricePerKwh: null,
    amountPerKm: null,
    unpricedCount: 2,
  });
});

it('prices past charges once their place has a price', async () => {
  await savePriceFrom('2026-01-01');
  expect(await loadReport()).toMatchObject({
    amount: 12,
    amountPerKm: 0.1,
    unpricedCount: 0,
  });
});

it('does not let an unpriced charge lower the average price or the cost per distance', async () => {
  await savePriceFrom('2026-06-15');
  expect(await loadReport()).toMatchObject({
    amount: 6,
    pricePerKwh: 0.5,
    amountPerKm: 0.1,
    unpricedCount: 1,
  });
});

it('lets a free charge lower the average price', async () => {
  await savePriceFrom('2026-06-15');
  await database.chargeTotals.save('2026-06-05', 0);
  expect(await loadReport()).toMatchObject({
    amount: 6,
    pricePerKwh: 0.25,
    unpricedCount: 0,
  });
});

it('does not count a recording in which charging never began', async () => {
  const startedAt = Date.parse('2026-06-25T10:00Z');
  const samples = createChargeSamples(startedAt, 30, 0).map(sample => ({
    ...sample,
    chargingState: 'Stopped',
  }));
  await storeRecording(database, samples, {
    id: 'idle',
    kind: 'charge',
    startedAt,
  });
  expect((await loadReport()).charges).toHaveLength(2);
});
