import { summarizeCosts } from '../../src/analysis/cost/costReport';

test('the energy added is null when no charge has an energy figure', () => {
  const charge = {
    recording: { stats: { energyAddedKwh: null } },
    cost: { place: null, source: 'entered', amount: 10 },
  };
  expect(summarizeCosts([charge]).addedKwh).toBeNull();
});
