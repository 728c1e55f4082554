import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { Logo, Stack, StateCard, Text } from '../common';
import { useColumn } from '../common/usePage';

interface Props {
  /** Why storage did not open. Absent while it is still opening. */
  failure?: 'newer' | 'unreadable';
}

const Launch = ({ failure }: Props) => {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[useColumn(), styles.content]}>
        <Stack style={styles.mark}>
          <Logo size={96} />
          <Text variant="reading">{t('common.appName')}</Text>
        </Stack>
        {failure && (
          <StateCard
            icon="database"
            hue="orange"
            title={t(`frame.${failure}.title`)}
            message={t(`frame.${failure}.message`)}
          />
        )}
      </ScrollView>
    </SafeAreaView>
  );
};

export default Launch;

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xxl },
  mark: { alignItems: 'center' },
});
