import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listOtherCameras } from '../../../domain/cityCameras';
import { createCityCamerasQuery } from '../../../infrastructure/services/city.service';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useFullScreen } from '../../components/video/useFullScreen';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CameraGrid } from './CameraGrid';
import { useCameraPreview } from './useCameraPreview';

/** Plays one camera above the city's other cameras. */
export function CityCameraScreen({ route, navigation }: ScreenProps<'CityCamera'>) {
  const { t } = useTranslation();
  const { data: cameras = [], refetch } = useQuery(createCityCamerasQuery(useRuntime().api));
  const { thumbnailUrl, isCameraOffline } = useCameraPreview(route.params.cameraId);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const camera = cameras.find(({ id }) => id === route.params.cameraId);

  if (!camera) {
    return (
      <ScreenLayout title={t('cityCameras.title')}>
        <ScreenScroll>
          <MessageState icon="cctv-off" tone="neutral" title={t('cityCameras.removedTitle')}>
            <Button label={t('cityCameras.showAll')} onPress={navigation.goBack} />
          </MessageState>
        </ScreenScroll>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={camera.title} subtitle={camera.district} appearance={isFullScreen ? 'fullScreen' : 'standard'}>
      <VideoPlayer
        key={camera.id}
        isMuted
        uri={camera.streamUrl}
        posterUrl={thumbnailUrl}
        isCameraOffline={isCameraOffline}
        isFullScreen={isFullScreen}
        onFullScreenChange={setIsFullScreen}
        onReconnect={refetch}
      />
      {!isFullScreen && (
        <CameraGrid
          // Another district changes the order, so the list starts again from its top.
          key={camera.district}
          cameras={listOtherCameras(cameras, camera)}
          onCameraPress={cameraId => navigation.setParams({ cameraId })}
          onRefresh={refetch}
        />
      )}
    </ScreenLayout>
  );
}
