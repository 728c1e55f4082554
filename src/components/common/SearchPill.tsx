import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

const SearchPill = ({ label, value, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnifying-glass" size={14} color="muted" />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="xmark"
              variant="plain"
              label={t('common.clear')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
};

export default SearchPill;

const styles = StyleSheet.create({
  clear: { marginRight: -space.lg },
});
