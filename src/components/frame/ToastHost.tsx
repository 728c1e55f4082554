import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { space, TAB_BAR_HEIGHT } from '../../theme';
import Banner, { type BannerTone } from '../common/Banner';
import { useColumn } from '../common/usePage';

const ToastHost = () => {
  const { bottom } = useSafeAreaInsets();
  const column = useColumn();
  const tabBarHeight = useKeyboardVisible() ? 0 : bottom + TAB_BAR_HEIGHT;

  const render = (
    tone: BannerTone,
    { isVisible, text1 = '', text2 }: ToastConfigParams<unknown>,
  ) =>
    isVisible && (
      <View style={column}>
        <Banner tone={tone} title={text1} message={text2} floating />
      </View>
    );

  return (
    <Toast
      position="bottom"
      bottomOffset={tabBarHeight + space.md}
      // The library avoids the keyboard only on iOS. `Shell` does so on both platforms.
      avoidKeyboard={false}
      config={{
        success: toast => render('success', toast),
        info: toast => render('info', toast),
        error: toast => render('danger', toast),
      }}
    />
  );
};

export default ToastHost;
