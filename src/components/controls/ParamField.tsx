import type { TextInputProps } from 'react-native';
import { PIN_LENGTH, type Param, type Value } from '../../commands/params';
import { useWording } from '../../hooks/useWording';
import {
  FilterPills,
  Row,
  Stack,
  SwitchRow,
  Text,
  TextField,
  TimePill,
} from '../common';
import DaysField from './DaysField';

const PIN_INPUT: TextInputProps = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: PIN_LENGTH,
};

interface Props {
  param: Param;
  label: string;
  value: Value | undefined;
  error?: string;
  onChange(value: Value): void;
  onSubmit(): void;
}

const ParamField = ({ param, value, onSubmit, ...field }: Props) => {
  const wording = useWording();
  const { label, error, onChange } = field;

  switch (param.kind) {
    case 'flag':
      return <SwitchRow label={label} value={!!value} onChange={onChange} />;
    case 'choice':
      return (
        <Stack gap="xs">
          <Text variant="strong">{label}</Text>
          <FilterPills<Value | undefined>
            fill
            label={label}
            options={wording.options(param)}
            value={value}
            onChange={option => option && onChange(option)}
          />
        </Stack>
      );
    case 'time':
      return (
        <Row spread wrap>
          <Text variant="strong">{label}</Text>
          <TimePill label={label} value={Number(value)} onChange={onChange} />
        </Row>
      );
    case 'days':
      return <DaysField {...field} value={Array.isArray(value) ? value : []} />;
    default:
      return (
        <TextField
          autoFocus
          label={label}
          error={error}
          value={String(value ?? '')}
          onChangeText={onChange}
          returnKeyType="send"
          onSubmitEditing={onSubmit}
          {...(param.kind === 'pin' && PIN_INPUT)}
        />
      );
  }
};

export default ParamField;
