import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useBackButton } from './useBackButton';

/** While a sheet is up, the tabs give it their room, and the dimmed header and the back button dismiss it. */
export function useSheetChrome(onDismiss) {
  const navigation = useNavigation();
  const dismiss = useEffectEvent(onDismiss);
  useBackButton(useIsFocused(), onDismiss);
  useLayoutEffect(() => {
    navigation.setOptions({ dismissSheet: () => dismiss() });
    return () => navigation.setOptions({ dismissSheet: undefined });
  }, [navigation]);
}
