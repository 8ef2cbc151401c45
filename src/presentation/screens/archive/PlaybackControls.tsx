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

interface TransportProps {
  transport: TransportState;
  isDisabled: boolean;
  onTransportChange(transport: TransportState): void;
  onSkip(offsetMs: number): void;
}

export function TransportButtons({
  transport: { isPaused, rate },
  isDisabled,
  isOverVideo,
  onTransportChange,
  onSkip,
}: TransportProps & { isOverVideo?: boolean }) {
  const { t } = useTranslation();
  const sharedProps = { isDisabled, size: isOverVideo ? MIN_TOUCH_SIZE : CONTROL_HEIGHT };
  const skipAppearance = isOverVideo ? 'overlay' : 'plain';
  return (
    <>
      <IconButton
        {...sharedProps}
        icon="rewind-10"
        appearance={skipAppearance}
        label={t('archive.rewind')}
        onPress={() => onSkip(-SKIP_DURATION_MS)}
      />
      <IconButton
        {...sharedProps}
        icon={isPaused ? 'play' : 'pause'}
        appearance="filled"
        label={t(isPaused ? 'archive.play' : 'archive.pause')}
        onPress={() => onTransportChange({ isPaused: !isPaused, rate })}
      />
      <IconButton
        {...sharedProps}
        icon="fast-forward-10"
        appearance={skipAppearance}
        label={t('archive.forward')}
        onPress={() => onSkip(SKIP_DURATION_MS)}
      />
    </>
  );
}

interface PlaybackControlsProps extends TransportProps {
  canShare: boolean;
  onShare(): void;
}

export function PlaybackControls({ canShare, onShare, ...transportProps }: PlaybackControlsProps) {
  const { t } = useTranslation();
  const { transport, isDisabled, onTransportChange } = transportProps;
  const { isPaused, rate } = transport;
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
      <TransportButtons {...transportProps} />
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
