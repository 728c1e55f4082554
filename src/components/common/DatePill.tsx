import dayjs from 'dayjs';
import { useFormat } from '../../hooks/useFormat';
import { DAY_FORMAT } from '../../utils/zone';
import PickerPill from './PickerPill';

interface Props {
  label: string;
  /** A `YYYY-MM-DD` day. */
  value: string;
  onChange(day: string): void;
}

const DatePill = ({ label, value, onChange }: Props) => (
  <PickerPill
    mode="date"
    label={label}
    text={useFormat().day(value)}
    value={dayjs(value).hour(12).toDate()}
    onChange={picked => onChange(dayjs(picked).format(DAY_FORMAT))}
  />
);

export default DatePill;
