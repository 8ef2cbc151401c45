import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { CityCameraResponse } from '../../../domain/api';
import { CAMERAS_PER_ROW, groupCamerasByDistrict } from '../../../domain/cityCameras';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useScreenListProps } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { SkeletonBlock } from '../../components/Skeleton';
import { Snapshot } from '../../components/Snapshot';
import { Touchable } from '../../components/Touchable';
import { LIST_WINDOW_SIZE, SPACE, VIDEO_ASPECT_RATIO } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCameraPreview } from './useCameraPreview';

const SKELETON_ROW_COUNT = 3;

interface CameraGridProps {
  cameras: CityCameraResponse[];
  onCameraPress(cameraId: string): void;
  onRefresh(): Promise<unknown>;
}

export function CameraGrid({ cameras, onCameraPress, onRefresh }: CameraGridProps) {
  const sections = useMemo(() => groupCamerasByDistrict(cameras), [cameras]);
  const listProps = useScreenListProps(onRefresh);
  return (
    <SectionList
      {...listProps}
      contentContainerStyle={[listProps.contentContainerStyle, styles.content]}
      sections={sections}
      keyExtractor={row => row[0].id}
      windowSize={LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeading title={section.district} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(camera => (
            <CameraCard key={camera.id} camera={camera} onPress={() => onCameraPress(camera.id)} />
          ))}
          {row.length < CAMERAS_PER_ROW && <View style={styles.cell} />}
        </View>
      )}
    />
  );
}

function CameraCard({ camera, onPress }: { camera: CityCameraResponse; onPress(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { thumbnailUrl, isCameraOffline } = useCameraPreview(camera.id);
  return (
    <Touchable disabled={!isOnline} onPress={onPress} style={styles.cell}>
      <Card hasPadding={false} style={styles.card}>
        <Snapshot url={thumbnailUrl} isDimmed={!isOnline || isCameraOffline} style={styles.thumbnail}>
          {isCameraOffline && <Badge label={t('cityCameras.offline')} tone="neutral" />}
        </Snapshot>
        <AppText variant="labelStrong" numberOfLines={2} style={styles.title}>
          {camera.title}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function CameraGridSkeleton() {
  const card = (
    <Card hasPadding={false} style={styles.cell}>
      <SkeletonBlock aspectRatio={VIDEO_ASPECT_RATIO} borderRadius={0} />
      <View style={styles.title}>
        <SkeletonBlock width="70%" height={16} />
      </View>
    </Card>
  );
  return (
    <View>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          {card}
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.md, marginBottom: SPACE.md },
  cell: { flex: 1 },
  card: { flexGrow: 1 },
  thumbnail: { aspectRatio: VIDEO_ASPECT_RATIO },
  title: { marginHorizontal: SPACE.md, marginVertical: 10 },
});
