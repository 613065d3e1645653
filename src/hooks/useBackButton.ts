import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the caller is mounted on the screen in front, Android's back button calls `onBack`. */
export function useBackButton(onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => listener.remove();
  }, []);
}
