import { fireEvent, screen } from '@testing-library/react-native';
import { convertedValue } from '../../src/analysis/rawData/converted';
import { rowsOf } from '../../src/analysis/rawData/rows';
import { buildTree } from '../../src/analysis/rawData/tree';
import { FURTHER_GROUPS } from '../../src/commands/catalogue';
import { referenceFiles, referenceText } from '../support/reference';
import { aWorldWithCar, pressByText, renderApp } from '../support/renderApp';
import { S } from '../support/world';

const REPLY_DIRECTORY = 'replies/vehicle_data';
const INVALID_TEXT =
  /NaN|undefined|Infinity|Invalid Date|\[object|\{\{|ran into a problem/;

const TILE_FIELDS = {
  'Battery level': 'charge_state.battery_level',
  'Rated range': 'charge_state.battery_range',
  'Charge port': 'charge_state.charge_port_door_open',
  Inside: 'climate_state.inside_temp',
  Outside: 'climate_state.outside_temp',
  'Front left': 'vehicle_state.tpms_pressure_fl',
  'Rear right': 'vehicle_state.tpms_pressure_rr',
  'Sentry Mode': 'vehicle_state.sentry_mode',
  Windows: 'vehicle_state.fd_window',
  Odometer: 'vehicle_state.odometer',
  'Charges to max': 'charge_state.max_range_charge_counter',
};

function expectNoInvalidText() {
  expect(screen.queryAllByText(INVALID_TEXT)).toHaveLength(0);
  expect(screen.queryAllByLabelText(INVALID_TEXT)).toHaveLength(0);
}

/** An empty object or array counts as one value. */
function countLeaves(value) {
  const children = typeof value === 'object' ? Object.values(value ?? {}) : [];
  return children.length === 0
    ? 1
    : children.reduce((total, child) => total + countLeaves(child), 0);
}

describe.each(referenceFiles(REPLY_DIRECTORY))('%s', file => {
  const text = referenceText(REPLY_DIRECTORY, file);
  const reply = JSON.parse(text);
  const chargeState = reply.response.charge_state;
  let world;

  beforeEach(async () => {
    world = await aWorldWithCar();
    world.control.serveData(S, text);
    await world.services.database.sql.query('DELETE FROM snapshots');
    await world.services.cars.getState().reload();
    await renderApp(world);
  });

  test('the Dashboard shows "not available" for exactly the missing fields', () => {
    expectNoInvalidText();
    expect(
      screen.getByLabelText(`Battery level: ${chargeState.battery_level} %`),
    ).toBeVisible();
    for (const [label, path] of Object.entries(TILE_FIELDS)) {
      const [group, key] = path.split('.');
      const isMissing = (reply.response[group][key] ?? null) === null;
      const tiles = screen.queryAllByLabelText(`${label}: not available`);
      expect([label, tiles.length > 0]).toEqual([label, isMissing]);
    }
  });

  test('Controls renders every group', async () => {
    await pressByText(world, 'Controls');
    for (const { id } of FURTHER_GROUPS) {
      const title = world.services.t(`controls.groups.${id}`);
      screen.queryAllByText(title).forEach(header => fireEvent.press(header));
    }

    expect(screen.getByText('Car name')).toBeOnTheScreen();
    expect(screen.getByLabelText('Charge limit')).toHaveAccessibilityValue({
      now: chargeState.charge_limit_soc,
    });
    expectNoInvalidText();
  });

  test('Raw data lists every value', async () => {
    await pressByText(world, 'Raw data');
    await pressByText(world, 'charge_state');

    expect(
      screen.getByText(new RegExp(`^${countLeaves(reply)} values`)),
    ).toBeOnTheScreen();
    expectNoInvalidText();
    // The list is virtualized, so the remaining rows are checked as data.
    const format = world.services.formatFor(S);
    const rowTexts = rowsOf(buildTree(text), () => true).map(
      ({ node }) => `${node.text} ${convertedValue(node, format) ?? ''}`,
    );
    expect(rowTexts.join('\n')).not.toMatch(INVALID_TEXT);
  });
});
