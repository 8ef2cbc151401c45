import { findLayer, projectPosition } from './tiles.mjs';

// A label that fits at one zoom stays at every closer zoom, so labels never jump while the map moves.
const LABEL_ZOOMS = [15.5, 16, 16.5, 17, 18];
const TILE_SIZE = 256;
const CHARACTER_WIDTH = 6;
const COLLISION_DISTANCE = 15;
const SAME_NAME_DISTANCE = 260;
const MAX_BEND_RADIANS = 0.14;
const ANCHOR_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];
const STREET_LAYER_NAMES = ['majorRoads', 'minorRoads'];

const getDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);
const getAngle = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** Removes from `segments` those that continue the line from `start` through `end`, and returns its new end. */
function extendRun(start, end, segments) {
  for (const segment of segments) {
    const sharedIndex = segment.findIndex(point => getDistance(point, end) === 0);
    const nextEnd = segment[1 - sharedIndex];
    if (sharedIndex >= 0 && Math.cos(getAngle(start, end) - getAngle(end, nextEnd)) > Math.cos(MAX_BEND_RADIANS)) {
      segments.delete(segment);
      return extendRun(start, nextEnd, segments);
    }
  }
  return end;
}

/** OpenStreetMap splits a street at every junction, so its segments are joined into straight runs first. */
function listStreetCandidates(features) {
  const segmentsByName = new Map();
  for (const feature of features) {
    if (feature.tags.name && STREET_LAYER_NAMES.includes(findLayer(feature)?.name)) {
      const points = feature.geometry.coordinates.map(projectPosition);
      const segments = segmentsByName.get(feature.tags.name) ?? new Set();
      points.slice(1).forEach((point, index) => segments.add([points[index], point]));
      segmentsByName.set(feature.tags.name, segments);
    }
  }

  const candidates = [];
  for (const [text, segments] of segmentsByName) {
    for (const segment of segments) {
      segments.delete(segment);
      const runEnd = extendRun(segment[0], segment[1], segments);
      const [west, east] = [extendRun(runEnd, segment[0], segments), runEnd].sort((a, b) => a[0] - b[0]);
      for (const fraction of ANCHOR_FRACTIONS) {
        candidates.push({
          text,
          kind: 'street',
          point: west.map((value, axis) => value + (east[axis] - value) * fraction),
          angle: getAngle(west, east),
          maxWidth: getDistance(west, east) * 2 * Math.min(fraction, 1 - fraction),
        });
      }
    }
  }
  return candidates;
}

function listAreaCandidates(features) {
  return features.flatMap(({ geometry, tags }) => {
    const isPark = ['park', 'garden'].includes(tags.leisure);
    const isLandmark = tags.place === 'square' || ['train_station', 'cathedral'].includes(tags.building);
    if (!tags.name || geometry.type !== 'Polygon' || !(isPark || isLandmark)) {
      return [];
    }
    const points = geometry.coordinates[0].map(projectPosition);
    const [[left, right], [top, bottom]] = [0, 1].map(axis => {
      const values = points.map(point => point[axis]);
      return [Math.min(...values), Math.max(...values)];
    });
    const point = [(left + right) / 2, (top + bottom) / 2];
    return [{ text: tags.name, kind: isPark ? 'park' : 'landmark', point, angle: 0, maxWidth: right - left }];
  });
}

/** Returns one screen point for each character of the label. */
function getCharacterPoints({ text, point, angle }, scale) {
  return Array.from(text, (_, index) => {
    const offset = (index + 0.5 - text.length / 2) * CHARACTER_WIDTH;
    return [point[0] * scale + offset * Math.cos(angle), point[1] * scale + offset * Math.sin(angle)];
  });
}

function hasConflict(first, second, scale) {
  const distance = getDistance(first.point, second.point) * scale;
  if (first.text === second.text) {
    return distance < SAME_NAME_DISTANCE;
  }
  if (distance > ((first.text.length + second.text.length) * CHARACTER_WIDTH) / 2 + COLLISION_DISTANCE) {
    return false;
  }
  const secondPoints = getCharacterPoints(second, scale);
  return getCharacterPoints(first, scale).some(point =>
    secondPoints.some(otherPoint => getDistance(point, otherPoint) < COLLISION_DISTANCE),
  );
}

/** Returns the names of streets, parks and landmarks, each with the zoom from which it overlaps no other. */
export function buildLabels(features) {
  const candidates = [...listAreaCandidates(features), ...listStreetCandidates(features)];
  candidates.sort((first, second) => second.maxWidth - first.maxWidth);

  const labels = [];
  for (const minZoom of LABEL_ZOOMS) {
    const scale = TILE_SIZE * 2 ** minZoom;
    for (const candidate of candidates) {
      const isWideEnough = candidate.maxWidth * scale >= candidate.text.length * CHARACTER_WIDTH;
      if (isWideEnough && !labels.some(label => hasConflict(candidate, label, scale))) {
        labels.push({ ...candidate, minZoom });
      }
    }
  }
  return labels.map(({ text, kind, point, angle, minZoom }) => ({
    text,
    kind,
    x: Number(point[0].toFixed(9)),
    y: Number(point[1].toFixed(9)),
    angleDegrees: Math.round((angle * 180) / Math.PI),
    minZoom,
  }));
}
