import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../../domain/time';
import { createCameraPreviewQuery } from '../../../infrastructure/services/city.service';
import { useRuntime } from '../../providers/RuntimeContext';

const PREVIEW_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const PENDING_PREVIEW_INTERVAL_MS = 2 * SECOND_MS;

/** Keeps one camera's state and thumbnail current. The server checks only the cameras that are asked for. */
export function useCameraPreview(cameraId: string) {
  const { data } = useQuery({
    ...createCameraPreviewQuery(useRuntime().api, cameraId),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.refreshing ? PENDING_PREVIEW_INTERVAL_MS : PREVIEW_REFRESH_INTERVAL_MS,
  });
  return { thumbnailUrl: data?.thumbnailUrl, isCameraOffline: data?.online === false };
}
