import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { containsPoint } from '../../../../domain/geo';
import { FONTS, TEXT_VARIANTS } from '../../../constants/typography';
import { MapAnchor } from './MapAnchor';
import { STREET_MAP, useMapColors, type MapLabel } from './streetMap';
import type { MapView } from './useMapCamera';

const LABEL_WIDTH = 240;
const LABEL_HEIGHT = 20;
const LABEL_BASELINE = 14;

export function LabelLayer({ view: { camera, zoom, bounds } }: { view: MapView }) {
  return (
    <View aria-hidden style={styles.layer}>
      {STREET_MAP.labels
        .filter(label => label.minZoom <= zoom && containsPoint(bounds, label))
        .map(label => (
          <HaloLabel key={`${label.x} ${label.y}`} label={label} camera={camera} />
        ))}
    </View>
  );
}

const HaloLabel = memo(({ label, camera }: { label: MapLabel; camera: MapView['camera'] }) => {
  const colors = useMapColors();
  const textProps = {
    x: LABEL_WIDTH / 2,
    y: LABEL_BASELINE,
    textAnchor: 'middle',
    fontFamily: label.kind === 'street' ? FONTS.medium : FONTS.semiBold,
    fontSize: TEXT_VARIANTS.tiny.fontSize,
    children: label.text,
  } as const;

  return (
    <MapAnchor camera={camera} point={label} style={styles.anchor}>
      <View style={{ transform: [{ rotate: `${label.angleDegrees}deg` }] }}>
        <Svg width={LABEL_WIDTH} height={LABEL_HEIGHT}>
          <Text {...textProps} fill="none" stroke={colors.labelHalo} strokeWidth={3} strokeLinejoin="round" />
          <Text {...textProps} fill={colors[`${label.kind}Label`]} />
        </Svg>
      </View>
    </MapAnchor>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  anchor: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, marginTop: -LABEL_HEIGHT / 2 },
});
