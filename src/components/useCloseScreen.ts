import { useNavigation } from '@react-navigation/native';

/** Goes back only while the caller's screen is on top, so that a double tap closes one screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
