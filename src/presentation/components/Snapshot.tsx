import { useState, type PropsWithChildren } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../providers/PaletteContext';
import { Icon } from './Icon';

interface SnapshotProps {
  url: string | null | undefined;
  fit?: 'cover' | 'contain';
  /** Marks the picture as not current. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A camera picture. When `url` changes, the previous picture stays until the new one has loaded. */
export function Snapshot({ url, fit = 'cover', isDimmed, style, children }: PropsWithChildren<SnapshotProps>) {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const layerUrls = url ? [...new Set([loadedUrl ?? url, url])] : [];

  return (
    <View style={[styles.frame, style]}>
      {!(url && loadedUrl) && <Icon name="cctv" color="secondary" />}
      <View aria-hidden style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}>
        {layerUrls.map(uri => (
          <Image
            key={uri}
            source={{ uri }}
            resizeMode={fit}
            fadeDuration={0}
            onLoad={() => setLoadedUrl(uri)}
            style={StyleSheet.absoluteFill}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.tones.neutral.tint,
  },
  dimmed: { opacity: 0.7, filter: 'grayscale(1)' },
}));
