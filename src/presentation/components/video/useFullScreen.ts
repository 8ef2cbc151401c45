import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Full-screen video rotates its screen to landscape, and Back leaves full screen before leaving the screen. */
export function useFullScreen() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    navigation.setOptions({
      orientation: isFullScreen ? 'landscape' : 'portrait_up',
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
    });
  }, [isFullScreen, navigation]);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  return [isFullScreen, setIsFullScreen] as const;
}
