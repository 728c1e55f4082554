import { searchZones } from '../../src/utils/zoneSearch';

test.each([
  ['united states', 'America/New_York'],
  ['united states', 'America/Los_Angeles'],
  ['new york', 'America/New_York'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['Zürich', 'Europe/Zurich'],
  [' NORW', 'Europe/Oslo'],
])('the query "%s" finds %s', (query, expectedZone) => {
  expect(searchZones(query).map(({ zone }) => zone)).toContain(expectedZone);
});
