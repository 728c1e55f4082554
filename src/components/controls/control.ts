import type { Command } from '../../commands/command';
import type { Control } from '../../hooks/useCommand';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Vehicle } from '../../types/vehicle';

export interface RowProps {
  vehicle: Vehicle;
  hue: Hue;
}

export interface ControlProps extends RowProps {
  command: Command;
}

interface Mark {
  icon: IconName;
  hue: Hue;
}

const RESULT_MARKS: Record<string, Mark> = {
  done: { icon: 'circle-check', hue: 'green' },
  failed: { icon: 'circle-exclamation', hue: 'red' },
  unconfirmed: { icon: 'circle-question', hue: 'orange' },
};

/** A control's icon, which gives way to its result for a moment. */
export const markOf = ({ command, phase }: Control, hue: Hue): Mark =>
  RESULT_MARKS[phase ?? ''] ?? { icon: command.icon, hue };
