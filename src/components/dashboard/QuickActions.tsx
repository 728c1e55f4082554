import { QUICK_COMMANDS } from '../../commands/catalogue';
import { useCommandFilter } from '../../hooks/useCommandFilter';
import { useRangeWatch } from '../../hooks/useRoutes';
import ControlRow from '../controls/ControlRow';
import type { CarProps } from '../frame/withActiveCar';

/** The most used commands. Renders nothing for a car that still needs a key. */
const QuickActions = ({ vehicle }: CarProps) => {
  const isOffered = useCommandFilter(vehicle);
  useRangeWatch(vehicle);

  const commands = QUICK_COMMANDS.filter(isOffered);
  return commands.length > 0 ? (
    <ControlRow vehicle={vehicle} hue="green" row={commands} />
  ) : null;
};

export default QuickActions;
