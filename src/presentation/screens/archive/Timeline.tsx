import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import type { RecordedRange } from '../../../domain/api';
import { SECOND_MS, type TimeRange } from '../../../domain/time';
import type { DoorVisit } from '../../../domain/visits';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RADII, SPACE } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../providers/PaletteContext';
import type { ArchivePlayback } from './archivePlayback';
import { TimelineTrack, TRACK_HEIGHT } from './TimelineTrack';
import { usePlayheadLabel } from './usePlayheadLabel';

// From about 2 minutes across the screen to about a day.
const MIN_MS_PER_PIXEL = SECOND_MS / 3;
const DEFAULT_MS_PER_PIXEL = 27 * SECOND_MS;
const MAX_MS_PER_PIXEL = 243 * SECOND_MS;
const ZOOM_STEP = 3;
const ACCESSIBILITY_STEP_PIXELS = 30;
const PLAYHEAD_HEIGHT = 48;

interface TimelineProps {
  playback: ArchivePlayback;
  timeZone: string;
  /** How far a drag can go. */
  bounds: TimeRange;
  ranges: RecordedRange[];
  visits: DoorVisit[];
}

/** A track that moves under a fixed playhead. Gestures only transform it, on the UI thread. */
export function Timeline({ playback, bounds, ...trackProps }: TimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store, seekTo, scrubTo } = playback;
  const [msPerPixel, setMsPerPixel] = useState(DEFAULT_MS_PER_PIXEL);
  const displayedMsPerPixel = useSharedValue(DEFAULT_MS_PER_PIXEL);
  const playheadMs = useSharedValue(store.getState().timeMs);
  const isDragging = useSharedValue(false);

  // The track is drawn around an anchor that moves in steps of one screen, so most drags redraw nothing.
  const screenDurationMs = useWindowDimensions().width * msPerPixel;
  const anchorMs = useStore(
    store,
    state => Math.round((state.scrubTimeMs ?? state.timeMs) / screenDurationMs) * screenDurationMs,
  );
  useEffect(
    () =>
      store.subscribe(({ timeMs, scrubTimeMs }) => {
        if (scrubTimeMs === null && !isDragging.get()) {
          playheadMs.set(timeMs);
        }
      }),
    [isDragging, playheadMs, store],
  );

  const panGesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-4, 4],
    onActivate: () => isDragging.set(true),
    onUpdate: event => {
      playheadMs.set(clamp(playheadMs.get() - event.changeX * displayedMsPerPixel.get(), bounds.startMs, bounds.endMs));
      scheduleOnRN(scrubTo, playheadMs.get());
    },
    onDeactivate: () => {
      isDragging.set(false);
      scheduleOnRN(seekTo, playheadMs.get());
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: event =>
      displayedMsPerPixel.set(clamp(displayedMsPerPixel.get() / event.scaleChange, MIN_MS_PER_PIXEL, MAX_MS_PER_PIXEL)),
    onDeactivate: () => scheduleOnRN(setMsPerPixel, displayedMsPerPixel.get()),
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (anchorMs - playheadMs.get()) / displayedMsPerPixel.get() },
      { scaleX: msPerPixel / displayedMsPerPixel.get() },
    ],
  }));

  function zoomBy(factor: number) {
    const nextMsPerPixel = clamp(msPerPixel / factor, MIN_MS_PER_PIXEL, MAX_MS_PER_PIXEL);
    displayedMsPerPixel.set(nextMsPerPixel);
    setMsPerPixel(nextMsPerPixel);
  }

  return (
    <View>
      <GestureDetector gesture={useCompetingGestures(pinchGesture, panGesture)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View aria-hidden style={trackStyle}>
            <TimelineTrack
              {...trackProps}
              msPerPixel={msPerPixel}
              period={{ startMs: anchorMs - 1.5 * screenDurationMs, endMs: anchorMs + 1.5 * screenDurationMs }}
            />
          </Animated.View>
          <Playhead
            playback={playback}
            timeZone={trackProps.timeZone}
            stepMs={msPerPixel * ACCESSIBILITY_STEP_PIXELS}
          />
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="magnify-minus-outline"
          color="secondary"
          label={t('archive.zoomOut')}
          isDisabled={msPerPixel >= MAX_MS_PER_PIXEL}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          color="secondary"
          label={t('archive.zoomIn')}
          isDisabled={msPerPixel <= MIN_MS_PER_PIXEL}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

function Playhead({ playback, timeZone, stepMs }: { playback: ArchivePlayback; timeZone: string; stepMs: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = usePlayheadLabel(playback, timeZone, 'HH:mm:ss');
  const adjustTime = ({ nativeEvent }: AccessibilityActionEvent) =>
    playback.seekBy(nativeEvent.actionName === 'increment' ? stepMs : -stepMs);

  return (
    <View
      accessible
      // iOS has no trait for `role="slider"`, so VoiceOver would not send the actions.
      accessibilityRole="adjustable"
      aria-label={t('archive.timeline')}
      aria-valuetext={label}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjustTime}
      style={styles.playhead}
    >
      <View style={styles.timePill}>
        <AppText variant="labelStrong" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.timeText}>
          {label}
        </AppText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  viewport: {
    height: PLAYHEAD_HEIGHT + TRACK_HEIGHT + SPACE.sm,
    alignItems: 'center',
    paddingTop: PLAYHEAD_HEIGHT,
    overflow: 'hidden',
  },
  playhead: { ...StyleSheet.absoluteFill, alignItems: 'center', paddingTop: SPACE.md },
  timePill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: palette.text,
  },
  timeText: { color: palette.surface },
  line: { width: 2, height: 44, backgroundColor: palette.text },
  zoomButtons: {
    position: 'absolute',
    top: 2,
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
