import { WEEK } from '../../commands/wording';
import { useWording } from '../../hooks/useWording';
import { FieldError, Pill, Row, Stack, Text } from '../common';

interface Props {
  label: string;
  value: number[];
  error?: string;
  onChange(days: number[]): void;
}

const DaysField = ({ label, value, error, onChange }: Props) => {
  const { dayName } = useWording();
  const toggle = (day: number) =>
    onChange(
      value.includes(day)
        ? value.filter(other => other !== day)
        : [...value, day],
    );

  return (
    <Stack gap="xs">
      <Text variant="strong">{label}</Text>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {WEEK.map(day => (
          <Pill
            key={day}
            label={dayName(day)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Stack>
  );
};

export default DaysField;
