import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { aSignedInWorld } from '../support/account';
import { advance, renderApp } from '../support/renderApp';
import { S, X } from '../support/world';

const pullControl = () => screen.UNSAFE_getByType(RefreshControl);

test('pulling the list reads each online car once, and a failure keeps the cars', async () => {
  const world = await aSignedInWorld({ latencyMs: 100 });
  await renderApp(world);
  await advance(world, 1000);
  world.control.set(S, { soc: 41 });
  world.control.sleep(X);

  fireEvent(pullControl(), 'refresh');
  expect(pullControl().props.refreshing).toBe(true);
  await advance(world, 1000);
  expect(pullControl().props.refreshing).toBe(false);
  expect(screen.getByText('41 %')).toBeOnTheScreen();
  expect(screen.getByText('Asleep')).toBeOnTheScreen();
  expect([S, X].map(vin => world.control.awakeCalls(vin))).toEqual([2, 1]);

  world.control.failNext('/products', { status: 500 });
  fireEvent(pullControl(), 'refresh');
  await advance(world, 1000);
  expect(
    screen.getByText('This list could not be refreshed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Silver Arrow')).toBeOnTheScreen();
});
