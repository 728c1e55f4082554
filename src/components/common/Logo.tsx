import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { logo } from '../../theme';

/** A dial with a bolt for its needle. */
const Logo = ({ size = 32 }: { size?: number }) => {
  const { t } = useTranslation();
  const { accent } = useTheme().colors;
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        <G stroke={accent} strokeLinecap="round" strokeLinejoin="round">
          <Path {...logo.dial} fill="none" />
          <Path {...logo.bolt} fill={accent} />
        </G>
      </Svg>
    </View>
  );
};

export default Logo;
