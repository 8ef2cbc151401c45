import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { NetworkSummary } from '../../../domain/api';
import { IconDisc, type IconName } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import type { Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { usePalette } from '../../providers/PaletteContext';
import { DIAGNOSIS_TONES } from './diagnosisTones';

const NODE_SIZE = 52;
const MARKER_SIZE = 28;
const MARKER_ICONS: Record<Tone, IconName> = {
  success: 'check',
  primary: 'check',
  neutral: 'help',
  accent: 'pause',
  warning: 'exclamation-thick',
  error: 'close',
};

/** The provider on the left and the router on the right. Decorative: the text under it says the same. */
export function ConnectionDiagram({ network, isChecking }: { network: NetworkSummary; isChecking: boolean }) {
  const tone = DIAGNOSIS_TONES[network.diagnosis];
  const lineTone = network.line === 'up' ? 'success' : 'error';
  const routerTone = network.router === 'online' && !isChecking ? 'success' : 'neutral';

  return (
    <View aria-hidden style={styles.diagram}>
      <IconDisc name="web" tone="success" size={NODE_SIZE} />
      <Link tone={isChecking ? 'primary' : lineTone} />
      {isChecking ? (
        <Spinner style={styles.spinner} />
      ) : (
        <IconDisc name={MARKER_ICONS[tone]} tone={tone} size={MARKER_SIZE} />
      )}
      <Link tone={routerTone} />
      <IconDisc name="router-wireless" tone={routerTone} size={NODE_SIZE} />
    </View>
  );
}

function Link({ tone }: { tone: Tone }) {
  return (
    <View style={styles.link}>
      <Svg width="100%" height={4}>
        <Line
          x1={0}
          x2="100%"
          y1={2}
          y2={2}
          stroke={usePalette().tones[tone].text}
          strokeOpacity={tone === 'neutral' ? 0.3 : 0.65}
          strokeWidth={3}
          strokeDasharray={tone === 'success' ? undefined : [6, 4]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  link: { flex: 1 },
  spinner: { width: MARKER_SIZE },
});
