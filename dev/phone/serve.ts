import { createServer } from 'node:http';
import { systemClock } from '../../src/utils/clock';
import { createCarService } from '../service';
import { nodeHandlers } from '../service/node';
import { SERVICE_ORIGIN, SERVICE_PORT } from './address';

const handlers = nodeHandlers(createCarService(systemClock));

createServer(handlers.request)
  .on('upgrade', handlers.upgrade)
  .listen(SERVICE_PORT, '127.0.0.1', () =>
    console.log(`The stand-in car service is listening at ${SERVICE_ORIGIN}`),
  );
