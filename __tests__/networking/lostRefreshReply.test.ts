import { aWorld } from '../support/world';

const listVehicles = world =>
  world.clock.until(world.services.api.listVehicles());

const getConnections = world => world.services.account.getState().connections;

/** The service rotates the refresh token, and the client never receives the new one. */
async function loseRefreshReply(world) {
  await world.signIn();
  world.control.expireTokens();
  world.control.loseReply('/token');
  await expect(listVehicles(world)).rejects.toMatchObject({
    reason: 'timeout',
  });
}

test('a lost refresh reply is retried within the grace period', async () => {
  const world = await aWorld();
  world.control.enableRefreshGrace();
  await loseRefreshReply(world);

  expect(await listVehicles(world)).toHaveLength(3);
  expect(getConnections(world)).toEqual(['owner']);
});

test('a lost refresh reply signs out if the service rejects the retry', async () => {
  const world = await aWorld();
  await loseRefreshReply(world);

  await expect(listVehicles(world)).rejects.toMatchObject({
    reason: 'signedOut',
  });
  expect(getConnections(world)).toEqual([]);
});
