import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../../constants/colors';
import { SPACE, VIDEO_ASPECT_RATIO } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { IconButton } from '../IconButton';
import { Snapshot } from '../Snapshot';
import { StreamView, type StreamViewProps } from './StreamView';
import { VideoMessage } from './VideoOverlays';

interface VideoPlayerProps extends Omit<StreamViewProps, 'uri'> {
  /** Null shows only the poster and the children. */
  uri: string | null;
  posterUrl?: string | null;
  isCameraOffline?: boolean;
  /** Fills the parent instead of keeping a 16:9 frame. */
  isFullScreen: boolean;
  /** Each handler adds its button. */
  onFullScreenChange?(isFullScreen: boolean): void;
  onMutedChange?(isMuted: boolean): void;
}

/** The app's one HLS player. It streams only while its screen is visible. The children are drawn over it. */
export function VideoPlayer({
  uri,
  posterUrl,
  isCameraOffline,
  isFullScreen,
  onFullScreenChange,
  onMutedChange,
  children,
  ...streamProps
}: PropsWithChildren<VideoPlayerProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const { isMuted } = streamProps;

  return (
    <View style={[styles.frame, isFullScreen ? styles.fullScreenFrame : styles.inlineFrame]}>
      {posterUrl ? <Snapshot url={posterUrl} fit="contain" style={[StyleSheet.absoluteFill, styles.frame]} /> : null}
      {!isOnline && (
        <VideoMessage
          icon="cloud-off-outline"
          title={t('player.noConnectionTitle')}
          message={t('states.offlineMessage')}
        />
      )}
      {isOnline && isCameraOffline && (
        <VideoMessage icon="cctv-off" title={t('player.offlineTitle')} message={t('player.offlineMessage')} />
      )}
      {isOnline && !isCameraOffline && isVisible && uri ? <StreamView key={uri} uri={uri} {...streamProps} /> : null}
      {children}
      <View style={styles.buttons}>
        {onMutedChange && (
          <IconButton
            appearance="overlay"
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={t(isMuted ? 'player.unmute' : 'player.mute')}
            onPress={() => onMutedChange(!isMuted)}
          />
        )}
        {onFullScreenChange && (
          <IconButton
            appearance="overlay"
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={t(isFullScreen ? 'player.exitFullScreen' : 'player.enterFullScreen')}
            onPress={() => onFullScreenChange(!isFullScreen)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: FIXED_COLORS.videoBackground },
  inlineFrame: { aspectRatio: VIDEO_ASPECT_RATIO },
  fullScreenFrame: { flex: 1 },
  buttons: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, flexDirection: 'row', gap: SPACE.sm },
});
