import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { getGivenName } from '../../../domain/names';
import { formatMinutesAndSeconds, SECOND_MS } from '../../../domain/time';
import type { CurrentCall } from '../../../infrastructure/services/callEngine';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { DARK_PALETTE, FIXED_COLORS } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { usePhoneTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { PaletteContext } from '../../providers/PaletteContext';
import { useRuntime } from '../../providers/RuntimeContext';
import { CallControls } from './CallControls';
import { CallVideo } from './CallVideo';

export function CallScreen() {
  const { callEngine } = useRuntime();
  const { formatBuilding } = useFormatters();
  const call = useStore(callEngine.store, state => state.call);
  useLeaveCallOnBack();

  return (
    <PaletteContext value={DARK_PALETTE}>
      <StatusBar barStyle="light-content" hidden={false} />
      <SafeAreaView style={styles.screen}>
        {call && (
          <View key={call.details.id} style={styles.content}>
            <View style={styles.heading}>
              <AppText color="secondary" isTabular isCentered>
                <CallStatusText call={call} />
              </AppText>
              <AppText
                role="heading"
                variant="display"
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {call.details.panelName}
              </AppText>
              <AppText color="secondary" isCentered numberOfLines={1}>
                {formatBuilding(call.details.address)}
              </AppText>
            </View>
            <View style={styles.stage}>
              <CallVideo call={call} />
              <CallNotice call={call} />
            </View>
            <CallControls call={call} />
          </View>
        )}
      </SafeAreaView>
    </PaletteContext>
  );
}

/** Android's Back would otherwise close the screen and leave the call ringing with no controls. */
function useLeaveCallOnBack() {
  const { callEngine } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          callEngine.leaveCall();
          return true;
        });
        return () => subscription.remove();
      }
    }, [callEngine]),
  );
}

function CallStatusText({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const nowMs = usePhoneTime(SECOND_MS);
  if (call.outcome === 'answeredElsewhere' && call.details.answeredByName) {
    return t('call.answeredBy', { name: getGivenName(call.details.answeredByName) });
  }
  if (call.outcome) {
    return t(`call.outcomes.${call.outcome}`);
  }
  if (call.answeredAtMs) {
    return formatMinutesAndSeconds(Math.floor((nowMs - call.answeredAtMs) / SECOND_MS));
  }
  if (call.phase === 'answering') {
    return t('call.connecting');
  }
  return t(call.details.isTest ? 'call.testRinging' : 'call.ringing');
}

function CallNotice({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const { permissions } = useRuntime().adapters;
  if (call.room.video === 'missing' && !call.room.isConnected) {
    return <Banner icon="volume-off" message={t('call.soundUnavailable')} />;
  }
  if (call.isMicrophoneDenied && !call.outcome) {
    return (
      <Banner
        icon="microphone-off"
        message={t('call.microphoneDenied')}
        action={{ label: t('common.openSettings'), onPress: permissions.openAppSettings }}
      />
    );
  }
  return call.details.isTest ? <Banner icon="information-outline" tone="primary" message={t('call.testNote')} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.videoBackground },
  // With more padding at the top, a toast would cover only half of the door's name.
  content: { flex: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  heading: { gap: 2, paddingHorizontal: SPACE.lg },
  stage: { flex: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
