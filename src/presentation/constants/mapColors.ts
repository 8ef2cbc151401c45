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
  land: '#2C384D',
  park: '#27554A',
  water: '#204A7C',
  square: '#334056',
  building: '#39475F',
  buildingOutline: '#44536D',
  railway: '#4B5A73',
  path: '#47626B',
  road: '#566680',
  roadCasing: '#242F42',
  majorRoad: '#74819A',
  majorRoadCasing: '#242F42',
  streetLabel: '#F1F5F9',
  parkLabel: '#A7EBC4',
  landmarkLabel: '#C3D3FB',
  labelHalo: '#263145',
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
