import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ChannelResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { RADII } from '../../constants/layout';
import { createThemedStyles } from '../../providers/PaletteContext';

const LOGO_SIZE = 52;

/** Shows the first letter of the channel's name until the logo has loaded, and instead of a broken one. */
export function ChannelLogo({ channel: { name, logoUrl } }: { channel: ChannelResponse }) {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View aria-hidden style={styles.frame}>
      {loadedUrl !== logoUrl && (
        <AppText variant="title" color="primary">
          {[...name][0].toUpperCase()}
        </AppText>
      )}
      {logoUrl ? (
        <Image
          key={logoUrl}
          source={{ uri: logoUrl }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: palette.tones.primary.tint,
  },
}));
