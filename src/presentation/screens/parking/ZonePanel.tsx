import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapZone } from '../../../domain/parking';
import { BottomSheet } from '../../components/BottomSheet';
import { useBottomInset } from '../../components/ScreenLayout';
import { SectionHeading } from '../../components/SectionHeading';
import { SheetHandle } from '../../components/SheetControls';
import { LIST_WINDOW_SIZE, RADII, SPACE } from '../../constants/layout';
import { MAP_PANEL_SHADOW } from '../../constants/mapColors';
import { createThemedStyles } from '../../providers/PaletteContext';
import { ZoneDetails } from './ZoneDetails';
import { ZoneRow } from './ZoneRow';

const PANEL_ROW_COUNT = 2;
// Fits both the rows and a zone's details, so that a selection does not resize the map.
const PANEL_MIN_HEIGHT = 186;

interface ZonePanelProps {
  zones: MapZone[];
  selectedZone?: MapZone;
  onSelect(zone: MapZone): void;
  onDeselect(): void;
}

/** Shows the selected zone, or else the first zones. A swipe up opens the sheet that lists them all. */
export function ZonePanel({ zones, selectedZone, onSelect, onDeselect }: ZonePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [isListOpen, setIsListOpen] = useState(false);
  const swipeGesture = usePanGesture({ activeOffsetY: -16, onActivate: () => scheduleOnRN(setIsListOpen, true) });
  const orderTitle = t(zones[0].distanceMeters === null ? 'parking.mostFree' : 'parking.nearest');

  function selectFromList(zone: MapZone) {
    setIsListOpen(false);
    onSelect(zone);
  }

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View
          collapsable={false}
          style={[styles.panel, { minHeight: PANEL_MIN_HEIGHT + bottomInset, paddingBottom: bottomInset }]}
        >
          <SheetHandle />
          {selectedZone ? (
            <ZoneDetails zone={selectedZone} onClose={onDeselect} />
          ) : (
            <>
              <View style={styles.heading}>
                <SectionHeading
                  title={orderTitle}
                  action={{ label: t('common.seeAll'), onPress: () => setIsListOpen(true) }}
                />
              </View>
              {zones.slice(0, PANEL_ROW_COUNT).map(zone => (
                <ZoneRow key={zone.id} zone={zone} onPress={onSelect} />
              ))}
            </>
          )}
        </View>
      </GestureDetector>
      <BottomSheet
        contentHeight="full"
        isOpen={isListOpen}
        title={t('parking.zones')}
        subtitle={orderTitle}
        onClose={() => setIsListOpen(false)}
      >
        <FlatList
          data={zones}
          windowSize={LIST_WINDOW_SIZE}
          renderItem={({ item: zone }) => <ZoneRow zone={zone} onPress={selectFromList} />}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  panel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
    boxShadow: MAP_PANEL_SHADOW,
  },
  heading: { paddingHorizontal: SPACE.lg },
}));
