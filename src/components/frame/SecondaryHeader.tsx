import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PILL_HEIGHT, TOUCH } from '../../theme';
import { IconButton, Logo, Text } from '../common';
import HeaderBar, { BAR_TEXT } from './HeaderBar';
import { useRouteTitle } from './useRouteTitle';

const SecondaryHeader = ({
  navigation,
  route,
  options,
  back,
}: NativeStackHeaderProps) => {
  const { t } = useTranslation();
  const title = useRouteTitle(route.name);
  const backButton = (
    <View style={styles.back}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
    </View>
  );
  return (
    <HeaderBar
      ground="card"
      left={back ? backButton : <Logo />}
      right={options.headerRight?.({ canGoBack: !!back })}
    >
      <Text variant="title" role="heading" {...BAR_TEXT}>
        {options.title ?? title}
      </Text>
    </HeaderBar>
  );
};

export default SecondaryHeader;

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginLeft: (PILL_HEIGHT - TOUCH) / 2 },
});
