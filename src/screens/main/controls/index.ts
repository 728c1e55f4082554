import { withActiveCar } from '../../../components/frame/withActiveCar';
import CommandLog from './CommandLog';
import Controls from './Controls';
import Garage from './Garage';

export const tab = { Controls: withActiveCar(Controls) };

export const pages = {
  Garage: withActiveCar(Garage),
  CommandLog: withActiveCar(CommandLog),
};
