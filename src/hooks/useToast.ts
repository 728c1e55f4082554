import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { SECOND } from '../utils/clock';

const shownAs =
  (type: string, seconds: number) => (title: string, message?: string) => {
    Toast.show({
      type,
      text1: title,
      text2: message,
      visibilityTime: seconds * SECOND,
    });
    AccessibilityInfo.announceForAccessibility(
      message ? `${title}. ${message}` : title,
    );
  };

const toast = {
  success: shownAs('success', 3),
  info: shownAs('info', 4),
  error: shownAs('error', 7),
};

export const useToast = () => toast;
