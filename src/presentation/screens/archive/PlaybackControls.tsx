import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';

const SKIP_DURATION_MS = 10 * SECOND_MS;
const MAX_RATE = 4;

export interface TransportState {
  isPaused: boolean;
  rate: number;
}

interface PlaybackControlsProps {
  transport: TransportState;
  isDisabled: boolean;
  canShare: boolean;
  onTransportChange(transport: TransportState): void;
  onSkip(offsetMs: number): void;
  onShare(): void;
}

export function PlaybackControls({
  transport: { isPaused, rate },
  isDisabled,
  canShare,
  onTransportChange,
  onSkip,
  onShare,
}: PlaybackControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('archive.speed', { rate })}
        disabled={isDisabled}
        onPress={() => onTransportChange({ isPaused, rate: rate < MAX_RATE ? rate * 2 : 1 })}
        style={[styles.rateButton, isDisabled && styles.disabled]}
      >
        <AppText variant="bodyStrong" color={rate === 1 ? 'text' : 'primary'}>
          {rate}×
        </AppText>
      </Touchable>
      <IconButton
        icon="rewind-10"
        size={CONTROL_HEIGHT}
        label={t('archive.rewind')}
        isDisabled={isDisabled}
        onPress={() => onSkip(-SKIP_DURATION_MS)}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        appearance="filled"
        size={CONTROL_HEIGHT}
        label={t(isPaused ? 'archive.play' : 'archive.pause')}
        isDisabled={isDisabled}
        onPress={() => onTransportChange({ isPaused: !isPaused, rate })}
      />
      <IconButton
        icon="fast-forward-10"
        size={CONTROL_HEIGHT}
        label={t('archive.forward')}
        isDisabled={isDisabled}
        onPress={() => onSkip(SKIP_DURATION_MS)}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('archive.shareClip')}
        isDisabled={isDisabled || !canShare}
        onPress={onShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  disabled: { opacity: 0.4 },
  rateButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
