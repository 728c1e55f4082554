import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from './Text';

interface Props {
  message?: string;
  style?: StyleProp<TextStyle>;
}

const FieldError = ({ message, style }: Props) => {
  useAnnouncement(message);
  return (
    !!message && (
      <Text variant="label" color="danger" role="alert" style={style}>
        {message}
      </Text>
    )
  );
};

export default FieldError;
