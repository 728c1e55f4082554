import { View } from 'react-native';
import DatePill from './DatePill';
import Row from './Row';
import Text from './Text';
import FieldError from './FieldError';

interface Props {
  label: string;
  /** A `YYYY-MM-DD` day. */
  value: string;
  onChange(day: string): void;
  error?: { message?: string };
}

const DayField = ({ error, ...pill }: Props) => (
  <View>
    <Row spread wrap>
      <Text variant="pill">{pill.label}</Text>
      <DatePill {...pill} />
    </Row>
    <FieldError message={error?.message} />
  </View>
);

export default DayField;
