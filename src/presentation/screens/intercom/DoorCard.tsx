import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { IntercomResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OpenDoorButton } from '../../components/OpenDoorButton';
import { OfflineNote } from '../../components/QueryBoundary';
import { SkeletonBlock } from '../../components/Skeleton';
import { Snapshot } from '../../components/Snapshot';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';

const PICTURE_ASPECT_RATIO = 7 / 3;

export function DoorCard({ intercom, style }: { intercom: IntercomResponse; style?: ViewStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showLiveView = () => navigation.navigate('LiveView', { intercomId: intercom.id });
  const showArchive = () => navigation.navigate('Archive', { intercomId: intercom.id });

  return (
    <Card hasPadding={false} style={style}>
      <Touchable aria-hidden focusable={false} disabled={!isOnline} onPress={showLiveView}>
        <Snapshot url={intercom.snapshotUrl} isDimmed={!isOnline || !intercom.cameraOnline} style={styles.picture} />
      </Touchable>
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="subheading" style={styles.name}>
            {intercom.panelName}
          </AppText>
          {isOnline && intercom.cameraOnline && <Badge label={t('intercom.online')} tone="success" />}
          {isOnline && !intercom.cameraOnline && <Badge label={t('intercom.cameraOffline')} tone="warning" />}
        </View>
        <View style={styles.row}>
          <Button
            label={t('intercom.liveView')}
            accessibilityHint={intercom.panelName}
            appearance="tinted"
            size="compact"
            isDisabled={!isOnline}
            onPress={showLiveView}
          />
          <Button
            label={t('intercom.archive')}
            accessibilityHint={intercom.panelName}
            appearance="tinted"
            size="compact"
            isDisabled={!isOnline}
            onPress={showArchive}
          />
          <OpenDoorButton door={intercom} size="compact" style={styles.openButton} />
        </View>
        <OfflineNote message={t('door.offlineNote')} />
      </View>
    </Card>
  );
}

export function DoorCardSkeleton() {
  return (
    <Card hasPadding={false}>
      <SkeletonBlock aspectRatio={PICTURE_ASPECT_RATIO} borderRadius={0} />
      <View style={styles.body}>
        <SkeletonBlock width={130} height={22} />
        <View style={styles.row}>
          <SkeletonBlock flex={3} height={MIN_TOUCH_SIZE} />
          <SkeletonBlock flex={3} height={MIN_TOUCH_SIZE} />
          <SkeletonBlock flex={5} height={MIN_TOUCH_SIZE} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  body: { gap: 10, padding: SPACE.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  openButton: { flexGrow: 1 },
});
