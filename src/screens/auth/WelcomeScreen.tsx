import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Brand from '../../components/account/Brand';
import SignInPanel from '../../components/account/SignInPanel';
import {
  Avatar,
  Button,
  Caption,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/common';
import { useKnownVehicles } from '../../hooks/useCars';
import { space } from '../../theme';

const FEATURES = [
  { name: 'values', icon: 'gauge-high', hue: 'green' },
  { name: 'controls', icon: 'sliders', hue: 'sky' },
  { name: 'recordings', icon: 'route', hue: 'orange' },
] as const;

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHistory = useKnownVehicles().length > 0;

  const renderLink = (
    route: 'RecordingList' | 'CarReports' | 'YourData' | 'FleetSetup' | 'About',
    variant: 'link' | 'outline' = 'link',
  ) => (
    <Button
      variant={variant}
      size="small"
      label={t(`frame.titles.${route}`)}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <Screen headerless centered>
      <Stack gap="xxl" style={styles.gutter}>
        <Brand line={t('account.welcome.tagline')} />
        <Stack gap="md" style={styles.features}>
          {FEATURES.map(({ name, ...look }) => (
            <Row key={name} gap="md">
              <Avatar {...look} />
              <Caption
                title={t(`account.welcome.features.${name}`)}
                notes={[t(`account.welcome.features.${name}Note`)]}
              />
            </Row>
          ))}
        </Stack>
        <SignInPanel />
      </Stack>
      <Stack gap="xs" style={styles.gutter}>
        {hasHistory && (
          <Row wrap style={[styles.links, styles.historyLinks]}>
            {renderLink('RecordingList', 'outline')}
            {renderLink('CarReports', 'outline')}
          </Row>
        )}
        <Text variant="label" color="muted" center>
          {t('account.disclaimer')}
        </Text>
        <Row wrap gap="xs" style={styles.links}>
          {renderLink('YourData')}
          {renderLink('FleetSetup')}
          {renderLink('About')}
        </Row>
      </Stack>
    </Screen>
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.md },
  features: { alignSelf: 'center', maxWidth: '100%' },
  historyLinks: { marginBottom: space.sm },
  links: { justifyContent: 'center' },
});
