import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocket } from 'ws';
import { createFakeClock } from '../../dev/device/fakeClock';
import { createCarService } from '../../dev/service';
import { standInHosts } from '../../dev/service/hosts';
import { nodeHandlers } from '../../dev/service/node';
import { remoteControl } from '../../dev/service/remoteControl';
import { S } from '../support/world';

const { request, upgrade } = nodeHandlers(createCarService(createFakeClock(0)));
const server = createServer(request).on('upgrade', upgrade);
const origin = () => `http://127.0.0.1:${server.address().port}`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it('is controlled over HTTP', async () => {
  const control = remoteControl(origin());
  await control.plugIn(S, 'DC');
  expect((await control.state(S)).cable).toBe('DC');
  await expect(control.park('other')).rejects.toThrow('no car with the VIN');
});

it('greets a socket in a binary frame, and can drop it', async () => {
  const socket = new WebSocket(standInHosts(origin()).owner.world.stream);
  const [frame, isBinary] = await once(socket, 'message');
  expect(JSON.parse(frame).msg_type).toBe('control:hello');
  expect(isBinary).toBe(true);
  await Promise.all([
    once(socket, 'close'),
    remoteControl(origin()).dropStream(),
  ]);
});
