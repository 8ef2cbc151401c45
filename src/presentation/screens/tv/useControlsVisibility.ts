import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const AUTO_HIDE_DELAY_MS = 5000;

/**
 * The player's controls hide `AUTO_HIDE_DELAY_MS` after they appear or `channelId` changes.
 * They stay for a screen reader, and once `pinControls` has been called for that channel.
 */
export function useControlsVisibility(channelId: string) {
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [pinnedChannelId, setPinnedChannelId] = useState<string>();

  useEffect(() => {
    if (areControlsVisible && channelId !== pinnedChannelId) {
      const hideControls = () => AccessibilityInfo.isScreenReaderEnabled().then(setAreControlsVisible);
      const timer = setTimeout(hideControls, AUTO_HIDE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [areControlsVisible, channelId, pinnedChannelId]);

  return {
    areControlsVisible,
    toggleControls: () => setAreControlsVisible(!areControlsVisible),
    pinControls() {
      setAreControlsVisible(true);
      setPinnedChannelId(channelId);
    },
  };
}
