import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';
import { space, TOUCH } from '../../theme';
import Row from './Row';
import Spinner from './Spinner';
import StatusRow, { type StatusRowProps } from './StatusRow';

interface Props extends Omit<StatusRowProps, 'value'> {
  value: boolean;
  onChange(value: boolean): void;
  busy?: boolean;
  disabled?: boolean;
}

const SwitchRow = ({
  value,
  onChange,
  busy,
  disabled,
  trailing,
  ...row
}: Props) => {
  const { colors } = useTheme();
  const still = disabled || busy;
  return (
    <StatusRow
      {...row}
      trailing={
        <>
          {/* The whole row takes the tap, while screen readers meet only the switch. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={still}
            onPress={() => onChange(!value)}
            style={StyleSheet.absoluteFill}
          />
          <Row style={styles.controls}>
            {busy ? <Spinner /> : trailing}
            <Switch
              aria-label={row.label}
              value={value}
              onValueChange={onChange}
              disabled={still}
              color={colors.green}
            />
          </Row>
        </>
      }
    />
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  controls: { minHeight: TOUCH - 2 * space.sm },
});
