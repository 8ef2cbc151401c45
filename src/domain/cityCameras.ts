import type { CityCameraResponse } from './api';
import { groupBy } from './collections';

export const CAMERAS_PER_ROW = 2;

interface DistrictSection {
  district: string;
  /** Rows of up to `CAMERAS_PER_ROW`. */
  data: CityCameraResponse[][];
}

function normalizeForSearch(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

/** Keeps the cameras whose title or district contains every word of `searchText`. */
export function searchCameras(cameras: CityCameraResponse[], searchText: string): CityCameraResponse[] {
  const words = normalizeForSearch(searchText).split(/\s+/);
  return cameras.filter(camera => {
    const text = normalizeForSearch(`${camera.title} ${camera.district}`);
    return words.every(word => text.includes(word));
  });
}

/** Returns every camera but `camera`, with those of its district first. */
export function listOtherCameras(cameras: CityCameraResponse[], camera: CityCameraResponse): CityCameraResponse[] {
  const otherCameras = cameras.filter(({ id }) => id !== camera.id);
  return [
    ...otherCameras.filter(({ district }) => district === camera.district),
    ...otherCameras.filter(({ district }) => district !== camera.district),
  ];
}

export function groupCamerasByDistrict(cameras: CityCameraResponse[]): DistrictSection[] {
  return [...groupBy(cameras, camera => camera.district)].map(([district, districtCameras]) => ({
    district,
    data: Array.from({ length: Math.ceil(districtCameras.length / CAMERAS_PER_ROW) }, (_, rowIndex) =>
      districtCameras.slice(rowIndex * CAMERAS_PER_ROW, (rowIndex + 1) * CAMERAS_PER_ROW),
    ),
  }));
}
