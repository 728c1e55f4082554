import { useFormat } from '../../hooks/useFormat';
import PickerPill from './PickerPill';

interface Props {
  label: string;
  /** Minutes after midnight. */
  value: number;
  onChange(minutes: number): void;
}

const TimePill = ({ label, value, onChange }: Props) => (
  <PickerPill
    mode="time"
    label={label}
    text={useFormat().timeOfDay(value)}
    // Any day will do on which no clocks changed.
    value={new Date(2024, 0, 10, 0, value)}
    onChange={picked => onChange(picked.getHours() * 60 + picked.getMinutes())}
  />
);

export default TimePill;
