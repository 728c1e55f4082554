import type { ParamName, RangeParam } from '../../commands/params';
import { scaleOf } from '../../commands/scale';
import { useCommand } from '../../hooks/useCommand';
import { useCarSettings } from '../../hooks/useSettings';
import { useWording } from '../../hooks/useWording';
import { Slider, Tile } from '../common';
import type { ControlProps } from './control';

interface Props extends ControlProps {
  name: ParamName;
  param: RangeParam;
}

const CommandSlider = ({ vehicle, command, name, param }: Props) => {
  const wording = useWording();
  const units = useCarSettings(vehicle.vin);
  const control = useCommand(vehicle, command);
  const { shown, metric, ...range } = scaleOf(param, control.reading, units);
  const value = control.values[name];

  return (
    <Tile>
      <Slider
        {...range}
        label={control.label}
        note={control.status}
        value={typeof value === 'number' ? shown(value) : null}
        format={next => wording.value(param, metric(next))}
        onChange={next => control.send({ [name]: metric(next) })}
        disabled={control.disabled || control.busy}
      />
    </Tile>
  );
};

export default CommandSlider;
