import { fireEvent, screen } from '@testing-library/react-native';
import { convertedValue } from '../../src/analysis/rawData/converted';
import { rowsOf } from '../../src/analysis/rawData/rows';
import { buildTree } from '../../src/analysis/rawData/tree';
import { referenceFiles, referenceText } from '../support/reference';
import { advance, aWorldWithCar, renderApp } from '../support/renderApp';
import { S } from '../support/world';

const FOLDER = 'replies/vehicle_data';
const BROKEN = /NaN|undefined|Infinity|Invalid Date|\[object|\{\{|ran into a problem/;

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

function expectNothingBroken() {
  expect(screen.queryAllByText(BROKEN)).toHaveLength(0);
  expect(screen.queryAllByLabelText(BROKEN)).toHaveLength(0);
}

const leafCount = value =>
  value && typeof value === 'object' ? Object.values(value).reduce((all, one) => all + leafCount(one), 0) || 1 : 1;

test.each(referenceFiles(FOLDER))('%s renders on Dashboard, Controls and Raw data', async file => {
  const text = referenceText(FOLDER, file);
  const reply = JSON.parse(text);
  const world = await aWorldWithCar();
  const press = element => {
    fireEvent.press(element);
    return advance(world);
  };
  world.control.serveData(S, text);
  await world.services.database.sql.query('DELETE FROM snapshots');
  await world.services.cars.getState().reload();
  await renderApp(world);

  expectNothingBroken();
  expect(screen.getByLabelText(`Battery level: ${reply.response.charge_state.battery_level} %`)).toBeVisible();
  for (const [label, path] of Object.entries(TILE_FIELDS)) {
    const [group, key] = path.split('.');
    const sent = reply.response[group][key] ?? null;
    const [tile] = screen.getAllByLabelText(new RegExp(`^${label}: `));
    expect([label, tile.props['aria-label'].includes('not available')]).toEqual([label, sent === null]);
  }

  const rawData = screen.getByText('Raw data');
  await press(screen.getAllByText('Controls')[0]);
  for (const group of screen.getAllByRole('button', { expanded: false })) {
    if (!group.props.accessibilityLabel) {
      fireEvent.press(group);
    }
  }
  expect(screen.getByLabelText('Charge limit')).toHaveAccessibilityValue({ now: reply.response.charge_state.charge_limit_soc });
  expectNothingBroken();

  await press(rawData);
  await press(screen.getByText('charge_state'));
  expect(screen.getByText(new RegExp(`^${leafCount(reply)} values`))).toBeOnTheScreen();
  expectNothingBroken();
  // The list draws only the rows in sight.
  const format = world.services.formatFor(S);
  const everyRow = rowsOf(buildTree(text), () => true).map(({ node }) => `${node.text} ${convertedValue(node, format) ?? ''}`);
  expect(everyRow.join('\n')).not.toMatch(BROKEN);
});
