import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import FieldError from './FieldError';
import Input, { type InputProps } from './Input';
import Stack from './Stack';
import Text from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  unit?: string;
}

const TextField = ({ label, error, hint, unit, ...rest }: TextFieldProps) => (
  <Stack gap="xs">
    <Text variant="pill" style={styles.inset}>
      {label}
    </Text>
    <Input
      aria-label={label}
      accessibilityHint={error || hint}
      invalid={!!error}
      trailing={!!unit && <Text color="muted">{unit}</Text>}
      {...rest}
    />
    <FieldError message={error} style={styles.inset} />
    {!error && !!hint && (
      <Text variant="label" color="muted" style={styles.inset}>
        {hint}
      </Text>
    )}
  </Stack>
);

export default TextField;

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.xs },
});
