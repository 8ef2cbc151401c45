import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { showErrorToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/layout';
import { MAP_OVERLAY_SHADOW } from '../../constants/mapColors';
import { createThemedStyles } from '../../providers/PaletteContext';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

interface MapControlsProps {
  hasPosition: boolean;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom(zoomChange: number): void;
  onLocate(): void;
}

export function MapControls({ hasPosition, canZoomIn, canZoomOut, onZoom, onLocate }: MapControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Touchable role="link" onPress={() => Linking.openURL(COPYRIGHT_URL).catch(showErrorToast)} style={styles.credit}>
        <View style={styles.creditPill}>
          <AppText variant="tiny" color="secondary">
            {t('parking.mapCredit')}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <View style={styles.buttonGroup}>
          <IconButton icon="plus" label={t('parking.zoomIn')} isDisabled={!canZoomIn} onPress={() => onZoom(1)} />
          <IconButton icon="minus" label={t('parking.zoomOut')} isDisabled={!canZoomOut} onPress={() => onZoom(-1)} />
        </View>
        <View style={styles.buttonGroup}>
          <IconButton
            icon={hasPosition ? 'crosshairs-gps' : 'crosshairs'}
            color="primary"
            label={t('parking.locate')}
            onPress={onLocate}
          />
        </View>
      </View>
    </>
  );
}

// The zone panel covers the bottom `RADII.sheet` points of the map.
const useStyles = createThemedStyles(palette => ({
  credit: {
    position: 'absolute',
    left: SPACE.md,
    bottom: RADII.sheet + SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
  },
  creditPill: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
    backgroundColor: palette.surface,
  },
  buttons: { position: 'absolute', right: SPACE.lg, bottom: RADII.sheet + SPACE.lg, gap: SPACE.md },
  buttonGroup: { borderRadius: RADII.full, backgroundColor: palette.surface, boxShadow: MAP_OVERLAY_SHADOW },
}));
