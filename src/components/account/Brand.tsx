import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Logo, Stack, Text } from '../common';

/** The logo and the name, over one line of text. */
const Brand = ({ line }: { line: string }) => {
  const { t } = useTranslation();
  return (
    <Stack style={styles.brand}>
      <Logo size={80} />
      <Text variant="reading" role="heading" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="muted" center>
        {line}
      </Text>
    </Stack>
  );
};

export default Brand;

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: space.md },
  name: { marginTop: space.xs },
});
