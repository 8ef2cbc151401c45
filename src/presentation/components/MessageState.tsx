import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADII, SPACE } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** An empty, error or result state, centred in its parent. The children are its buttons. */
export function MessageState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<MessageStateProps>) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, { backgroundColor: usePalette().tones[tone].tint }]} />
        <IconDisc name={icon} tone={tone} size={88} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.lg },
  illustration: { alignSelf: 'center', padding: 18, marginBottom: SPACE.sm },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADII.full, opacity: 0.5 },
  actions: { gap: SPACE.sm, marginTop: SPACE.lg },
});
