import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const FULL_SCREEN_OPTIONS = { orientation: 'landscape', navigationBarHidden: true, autoHideHomeIndicator: true };
const INLINE_OPTIONS = { orientation: 'portrait_up', navigationBarHidden: false, autoHideHomeIndicator: false };

/** Full-screen video rotates its screen to landscape, and Back leaves full screen before leaving the screen. */
export function useFullScreen() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (isFullScreen) {
      navigation.setOptions(FULL_SCREEN_OPTIONS);
      // Also runs if the player unmounts while its screen stays, as when access to a door ends.
      return () => navigation.setOptions(INLINE_OPTIONS);
    }
  }, [isFullScreen, navigation]);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  return [isFullScreen, setIsFullScreen] as const;
}
