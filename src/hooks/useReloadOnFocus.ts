import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `reload` on each `focus` event of the screen. */
export function useReloadOnFocus(reload: () => void): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', reload),
    [navigation, reload],
  );
}
