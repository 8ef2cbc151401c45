import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS } from '../../constants/colors';
import { RADII, SPACE } from '../../constants/layout';
import { createThemedStyles } from '../../providers/PaletteContext';

/** Thumbnails that open in a sheet. Renders nothing without photos. */
export function PhotoRow({ uris, onRemove }: { uris: string[]; onRemove?(index: number): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (uris.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {uris.map((uri, index) => (
        <View key={uri} style={styles.tile}>
          <PhotoThumbnail uri={uri} label={t('orders.photo', { number: index + 1 })} />
          {onRemove && (
            <IconButton
              icon="close"
              appearance="overlay"
              label={t('newOrder.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function PhotoThumbnail({ uri, label }: { uri: string; label: string }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.grow}>
        <Image source={{ uri }} resizeMethod="resize" style={styles.grow} />
      </Touchable>
      <BottomSheet contentHeight="full" title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Image source={{ uri }} resizeMode="contain" style={styles.fullPhoto} />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  tile: {
    flex: 1,
    maxWidth: '32%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: palette.tones.neutral.tint,
  },
  grow: { flex: 1 },
  fullPhoto: {
    flex: 1,
    margin: SPACE.lg,
    marginTop: 0,
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.videoBackground,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, borderRadius: 0, borderBottomLeftRadius: RADII.field },
}));
