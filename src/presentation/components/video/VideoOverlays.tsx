import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, LIGHT_PALETTE } from '../../constants/colors';
import { RADII, SPACE } from '../../constants/layout';
import { PaletteContext } from '../../providers/PaletteContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';

/** A pill in the top left corner of a picture. The children go before the text. */
export function VideoLabel({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View style={styles.label}>
      {children}
      <AppText variant="small" color="white" isTabular>
        {text}
      </AppText>
    </View>
  );
}

export function LiveLabel() {
  const { t } = useTranslation();
  return (
    <VideoLabel text={t('player.live')}>
      <View style={styles.liveDot} />
    </VideoLabel>
  );
}

/** A row of a screen's own buttons in the bottom left corner of a full-screen picture. */
export function VideoActions({ children }: PropsWithChildren) {
  return <View style={styles.actions}>{children}</View>;
}

export function VideoSpinner({ text }: { text?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.centered}>
      <View style={styles.spinner}>
        <Spinner color="white" label={t('common.loading')} />
        {text ? (
          <AppText variant="label" color="white">
            {text}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

interface VideoMessageProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Covers the picture. The children are its buttons, which are light in both themes because it is dark in both. */
export function VideoMessage({ icon, title, message, children }: PropsWithChildren<VideoMessageProps>) {
  return (
    <View style={[styles.centered, styles.message]}>
      <Icon name={icon} size={30} color="white" />
      <AppText role="alert" variant="bodyStrong" color="white" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="caption" color="white" isCentered>
          {message}
        </AppText>
      ) : null}
      {children && (
        <View style={styles.messageAction}>
          <PaletteContext value={LIGHT_PALETTE}>{children}</PaletteContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.videoScrim,
  },
  liveDot: { width: 7, height: 7, borderRadius: RADII.full, backgroundColor: FIXED_COLORS.liveDot },
  actions: { position: 'absolute', left: SPACE.md, bottom: SPACE.md, flexDirection: 'row', gap: SPACE.sm },
  centered: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  spinner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.videoScrim,
  },
  message: { gap: 6, padding: SPACE.lg, backgroundColor: FIXED_COLORS.videoMessageScrim },
  messageAction: { marginTop: 6 },
});
