import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../types/nativeViews';

const SystemDatePicker = ({
  value,
  confirmLabel,
  cancelLabel,
  dark,
  ...rest
}: DatePickerProps) => (
  <DatePicker
    modal
    open
    date={value}
    confirmText={confirmLabel}
    cancelText={cancelLabel}
    theme={dark ? 'dark' : 'light'}
    {...rest}
  />
);

export default SystemDatePicker;
