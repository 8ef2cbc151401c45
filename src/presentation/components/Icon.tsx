import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADII } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { useContentColor, type ContentColor } from './AppText';

export type IconName = MaterialDesignIconsIconName;

export interface TonedIcon {
  name: IconName;
  tone: Tone;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useContentColor(color)} />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'primary', size = 40 }: IconDiscProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
