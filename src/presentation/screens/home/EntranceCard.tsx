import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { IntercomResponse } from '../../../domain/api';
import { MINUTE_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OpenDoorButton } from '../../components/OpenDoorButton';
import { OfflineNote } from '../../components/QueryBoundary';
import { Snapshot } from '../../components/Snapshot';
import { Touchable } from '../../components/Touchable';
import { VideoLabel } from '../../components/video/VideoOverlays';
import { FIXED_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The first door with its picture, and a row for each further door. */
export function EntranceCard({ intercoms, updatedAtMs }: { intercoms: IntercomResponse[]; updatedAtMs: number }) {
  const { t } = useTranslation();
  const [mainDoor, ...otherDoors] = intercoms;
  if (!mainDoor) {
    return null;
  }
  return (
    <Card hasPadding={false}>
      <EntrancePicture intercom={mainDoor} updatedAtMs={updatedAtMs} />
      <View style={styles.mainAction}>
        <OpenDoorButton key={mainDoor.id} door={mainDoor} />
        <OfflineNote message={t('door.offlineNote')} />
      </View>
      {otherDoors.map(intercom => (
        <OtherDoorRow key={intercom.id} intercom={intercom} />
      ))}
    </Card>
  );
}

function EntrancePicture({ intercom, updatedAtMs }: { intercom: IntercomResponse; updatedAtMs: number }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isRecent = isOnline && Date.now() - updatedAtMs < MINUTE_MS;

  return (
    <Touchable
      aria-label={t('intercom.liveView')}
      accessibilityHint={intercom.panelName}
      onPress={() => navigation.navigate('LiveView', { intercomId: intercom.id })}
    >
      <Snapshot url={intercom.snapshotUrl} isDimmed={!isOnline || !intercom.cameraOnline} style={styles.picture}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="captionScrim" x1="0" y1="0.5" x2="0" y2="1">
              <Stop offset="0" stopColor={FIXED_COLORS.videoBackground} stopOpacity={0} />
              <Stop offset="1" stopColor={FIXED_COLORS.videoBackground} stopOpacity={0.8} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#captionScrim)" />
        </Svg>
        {isOnline && (
          <VideoLabel text={t(intercom.cameraOnline ? 'intercom.liveView' : 'intercom.cameraOffline')}>
            <Icon name={intercom.cameraOnline ? 'play' : 'cctv-off'} size={14} color="white" />
          </VideoLabel>
        )}
        <View style={styles.caption}>
          <AppText variant="subheading" color="white" numberOfLines={2} style={styles.grow}>
            {intercom.panelName}
          </AppText>
          {intercom.cameraOnline && (
            <AppText variant="caption" color="white">
              {isRecent ? t('common.justNow') : formatInstant(updatedAtMs, intercom.address.timeZone)}
            </AppText>
          )}
        </View>
      </Snapshot>
    </Touchable>
  );
}

function OtherDoorRow({ intercom }: { intercom: IntercomResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('intercom.liveView')}
          onPress={() => navigation.navigate('LiveView', { intercomId: intercom.id })}
          style={styles.rowLink}
        >
          <Snapshot
            url={intercom.snapshotUrl}
            isDimmed={!isOnline || !intercom.cameraOnline}
            style={styles.rowPicture}
          />
          <AppText variant="bodyStrong" style={styles.grow}>
            {intercom.panelName}
          </AppText>
        </Touchable>
        <OpenDoorButton door={intercom} size="compact" appearance="tinted" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  picture: { aspectRatio: 2 },
  caption: {
    position: 'absolute',
    left: 14,
    right: 14,
    bottom: SPACE.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  mainAction: { gap: SPACE.sm, padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  rowLink: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rowPicture: { width: 64, height: MIN_TOUCH_SIZE, borderRadius: RADII.field },
});
