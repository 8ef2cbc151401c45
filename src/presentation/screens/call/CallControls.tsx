import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CurrentCall } from '../../../infrastructure/services/callEngine';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { OpenDoorButton } from '../../components/OpenDoorButton';
import { showErrorToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE } from '../../constants/colors';
import { RADII, SPACE } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { PaletteContext } from '../../providers/PaletteContext';
import { useRuntime } from '../../providers/RuntimeContext';

export function CallControls({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { callEngine } = useRuntime();
  const { details } = call;
  const isDisabled = call.phase === 'finished';
  const leaveCall = () => callEngine.leaveCall();

  return (
    <View style={styles.controls}>
      {details.isTest ? (
        <Button
          label={t('call.openDoor')}
          icon="lock-open-variant"
          size="large"
          isDisabled={isDisabled}
          onPress={leaveCall}
        />
      ) : (
        <OpenDoorButton
          door={{ id: details.intercomId, panelName: details.panelName }}
          label={t('call.openDoor')}
          size="large"
          isDisabled={isDisabled}
          onOpened={() => callEngine.finishCall(details.id, 'doorOpened')}
        />
      )}
      <View style={styles.row}>
        {call.answeredAtMs ? (
          <>
            <RoundButton
              icon="microphone-off"
              label={t('call.mute')}
              isChecked={call.isMuted}
              isDisabled={isDisabled || call.isMicrophoneDenied}
              onPress={() => callEngine.setMuted(!call.isMuted)}
            />
            <RoundButton
              icon="phone-hangup"
              label={t('call.end')}
              fill={FIXED_COLORS.dangerFill}
              isDisabled={isDisabled}
              onPress={leaveCall}
            />
            <RoundButton
              icon="volume-high"
              label={t('call.speaker')}
              isChecked={call.isSpeakerEnabled}
              isDisabled={isDisabled}
              onPress={() => callEngine.setSpeakerEnabled(!call.isSpeakerEnabled)}
            />
          </>
        ) : (
          <>
            <RoundButton
              icon="phone-hangup"
              label={t('call.decline')}
              fill={FIXED_COLORS.dangerFill}
              isDisabled={isDisabled}
              onPress={leaveCall}
            />
            <RoundButton
              icon="phone"
              label={t('call.answer')}
              fill={FIXED_COLORS.answerFill}
              isDisabled={call.phase !== 'ringing'}
              onPress={() => callEngine.answerCall().catch(showErrorToast)}
            />
          </>
        )}
      </View>
    </View>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  fill?: string;
  /** Makes the button a switch, which is white while checked. */
  isChecked?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function RoundButton({ icon, label, fill = DARK_PALETTE.surface, isChecked, isDisabled, onPress }: RoundButtonProps) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor: isChecked ? FIXED_COLORS.white : fill }]}>
        <PaletteContext value={isChecked ? LIGHT_PALETTE : DARK_PALETTE}>
          <Icon name={icon} size={30} />
        </PaletteContext>
      </View>
      <AppText variant="label" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 20, paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  disabled: { opacity: 0.55 },
  button: { width: '33%', alignItems: 'center', gap: SPACE.sm },
  circle: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
