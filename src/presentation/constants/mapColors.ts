import type { ZoneStatus } from '../../domain/parking';

export const LIGHT_MAP_COLORS = {
  land: '#EBEFF4',
  park: '#C9E7CC',
  water: '#A9D3F2',
  square: '#F5F6F8',
  building: '#DAE0E9',
  buildingOutline: '#C8D0DC',
  railway: '#BCC5D2',
  path: '#F8FAFB',
  road: '#FFFFFF',
  roadCasing: '#CFD6E1',
  majorRoad: '#FEEFC3',
  majorRoadCasing: '#E9CD85',
  streetLabel: '#475569',
  parkLabel: '#1F6B3A',
  landmarkLabel: '#3F4F8F',
  labelHalo: '#FFFFFF',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  land: '#141D2F',
  park: '#15352F',
  water: '#123458',
  square: '#1B263A',
  building: '#212D43',
  buildingOutline: '#2B3952',
  railway: '#36445C',
  path: '#2C3E4E',
  road: '#36455E',
  roadCasing: '#101827',
  majorRoad: '#515C72',
  majorRoadCasing: '#101827',
  streetLabel: '#DCE3EE',
  parkLabel: '#86D6A8',
  landmarkLabel: '#A9BDF2',
  labelHalo: '#141D2F',
};

/** The fills under a marker's white count, in both themes. */
export const ZONE_MARKER_COLORS: Record<ZoneStatus, string> = {
  available: '#047857',
  almostFull: '#B45309',
  full: '#B91C1C',
  stale: '#64748B',
  unknown: '#64748B',
};

export const POSITION_DOT_COLOR = '#2563EB';
export const POSITION_HALO_COLOR = 'rgba(37, 99, 235, 0.22)';
export const MAP_OVERLAY_SHADOW = '0 2px 8px rgba(11, 17, 32, 0.22)';
export const MAP_PANEL_SHADOW = '0 -8px 14px -6px rgba(11, 17, 32, 0.16)';
