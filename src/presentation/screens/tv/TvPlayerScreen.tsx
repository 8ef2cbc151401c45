import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChannelResponse } from '../../../domain/api';
import { createChannelsQuery } from '../../../infrastructure/services/city.service';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { VideoMessage } from '../../components/video/VideoOverlays';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { FIXED_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { ChannelLogo } from './ChannelLogo';
import { useControlsVisibility } from './useControlsVisibility';

export function TvPlayerScreen({ route, navigation }: ScreenProps<'TvPlayer'>) {
  const { t } = useTranslation();
  const { channelId } = route.params;
  const { data: channels = [], refetch } = useQuery(createChannelsQuery(useRuntime().api));
  const { areControlsVisible, toggleControls, pinControls } = useControlsVisibility(channelId);
  const [isMuted, setIsMuted] = useState(false);
  const channelIndex = channels.findIndex(({ id }) => id === channelId);
  const channel: ChannelResponse | undefined = channels[channelIndex];

  function switchChannel(step: number) {
    navigation.setParams({ channelId: channels[(channelIndex + step + channels.length) % channels.length].id });
  }

  function handlePlaybackError() {
    pinControls();
    refetch();
  }

  return (
    <ScreenLayout appearance="fullScreen">
      <Pressable accessible={false} focusable={false} onPress={toggleControls} style={styles.grow}>
        <VideoPlayer
          isFullScreen
          uri={channel?.streamUrl ?? null}
          isMuted={isMuted}
          failureTitle={t('tv.deadStream')}
          hasLiveLabel={areControlsVisible}
          onMutedChange={areControlsVisible && channel ? setIsMuted : undefined}
          onReconnect={handlePlaybackError}
        >
          {!channel && <VideoMessage icon="television-off" title={t('tv.removedChannel')} />}
          {areControlsVisible && channel && <ChannelBar channel={channel} onSwitch={switchChannel} />}
          {(areControlsVisible || !channel) && (
            <IconButton
              icon="close"
              appearance="overlay"
              label={t('common.close')}
              onPress={navigation.goBack}
              style={styles.closeButton}
            />
          )}
        </VideoPlayer>
      </Pressable>
    </ScreenLayout>
  );
}

function ChannelBar({ channel, onSwitch }: { channel: ChannelResponse; onSwitch(step: number): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.channelBar}>
      <ChannelLogo channel={channel} />
      <View style={styles.channelTexts}>
        <AppText role="heading" variant="subheading" color="white" numberOfLines={1}>
          {channel.name}
        </AppText>
        <AppText variant="caption" color="white" numberOfLines={1}>
          {[t('tv.channelNumber', { number: channel.order }), channel.category].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <IconButton icon="skip-previous" color="white" label={t('tv.previous')} onPress={() => onSwitch(-1)} />
      <IconButton icon="skip-next" color="white" label={t('tv.next')} onPress={() => onSwitch(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  closeButton: { position: 'absolute', top: SPACE.md, right: SPACE.md },
  channelBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    // Leaves room for the player's mute button.
    paddingRight: SPACE.md + MIN_TOUCH_SIZE + SPACE.sm,
    backgroundColor: FIXED_COLORS.videoScrim,
  },
  channelTexts: { flex: 1, marginLeft: SPACE.xs },
});
