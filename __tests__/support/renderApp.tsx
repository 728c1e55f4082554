import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../src/App';
import { aWorld, S, Y } from './world';

configure({ asyncUtilTimeout: 20_000 });

/** Each keeps its props, for a test to read and call. */
const inspectableViews = {
  Map: props => <View testID="map" {...props} />,
  DatePicker: props => <View testID="date-picker" {...props} />,
};

/** Moves the world's clock, and lets the screens follow. */
export const advance = (world, ms = 0) => act(() => world.clock.advance(ms));

/** Presses the first element that shows `text`, and flushes the work that it starts. */
export async function pressByText(world, text) {
  const [element] = await screen.findAllByText(text);
  fireEvent.press(element);
  await advance(world);
}

/** Presses the element with this `role` and `name`, and flushes the work that it starts. */
export async function pressByRole(world, role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance(world);
}

/** Draws the whole app over a world's running services. */
export async function renderApp(world, views = {}) {
  render(
    <App
      services={Promise.resolve(world.services)}
      views={{ ...inspectableViews, ...views }}
    />,
  );
  await advance(world);
  // Only now are the screens mounted, and loading what they show.
  await advance(world);
}

/** A signed-in world, which `renderApp` opens on this car's Dashboard. */
export async function aWorldWithCar(vin = S, options = {}) {
  const world = await aWorld(options);
  await world.signIn(vin === Y ? 'one' : 'several');
  await world.services.settings.getState().change({ activeVin: vin });
  return world;
}
