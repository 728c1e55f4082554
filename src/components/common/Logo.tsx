import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const DIAL =
  'M13.6 53.4A26 26 0 1 1 54.5 22M57.9 32.7v.01M56.4 43.9v.01M50.4 53.4v.01';
const BOLT = 'M35.5 20.5 22.5 39h8.2l-2.2 13.5L41.5 34h-8.2z';

/** A dial with a bolt for its needle. The app icons come from its twin, assets/logo.svg. */
const Logo = ({ size = 32 }: { size?: number }) => {
  const { t } = useTranslation();
  const { accent } = useTheme().colors;
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G stroke={accent} strokeLinecap="round" strokeLinejoin="round">
          <Path d={DIAL} fill="none" strokeWidth={6.5} />
          <Path d={BOLT} fill={accent} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
};

export default Logo;
