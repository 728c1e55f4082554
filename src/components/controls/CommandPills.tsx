import { useTranslation } from 'react-i18next';
import type { ChoiceParam, ParamName } from '../../commands/params';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { FilterPills, Row, Text, Tile } from '../common';
import type { ControlProps } from './control';

interface Props extends ControlProps {
  name: ParamName;
  param: ChoiceParam;
}

const CommandPills = ({ vehicle, command, name, param }: Props) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const value = control.values[name];
  const unknown = command.present && value === undefined;

  return (
    <Tile>
      <Row spread wrap>
        <Text variant="strong">{control.label}</Text>
        <Text variant="label" color="muted">
          {control.status ?? (unknown && t('controls.states.unknown'))}
        </Text>
      </Row>
      <FilterPills
        fill
        label={control.label}
        options={wording.options(param, control.reading)}
        value={value}
        onChange={option => control.send({ [name]: option })}
        disabled={control.disabled || control.busy}
      />
    </Tile>
  );
};

export default CommandPills;
