import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FIXED_COLORS } from '../constants/colors';
import { RADII, SPACE, TRANSITION_DURATION_MS } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { AppText, Caption } from './AppText';
import { SheetCloseButton, SheetHandle } from './SheetControls';
import { ToastHost } from './ToastHost';
import { useModalQueue } from './useModalQueue';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: TRANSITION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
}

interface BottomSheetProps extends SheetProps {
  overline?: string;
  title: string;
  subtitle?: string;
  /** Leaves scrolling and padding to the children. They get less height if the screen or the keyboard leaves less. */
  contentHeight?: number | 'full';
}

/** Its children are mounted only while it is open, so their state resets each time. */
export function BottomSheet(props: PropsWithChildren<BottomSheetProps>) {
  const [isMounted, setIsMounted] = useState(false);
  // A modal covers every screen, so it is hidden when a call opens over its own.
  const isShown = useModalQueue(useIsFocused() && (props.isOpen || isMounted));

  useEffect(() => {
    if (props.isOpen) {
      // The sheet avoids only a keyboard that appears after it, so one that is already open would cover it.
      Keyboard.dismiss();
      setIsMounted(true);
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [props.isOpen]);

  return isShown ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isOpen,
  onClose,
  overline,
  title,
  subtitle,
  contentHeight,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withTiming(isOpen ? 0 : height, TIMING)), [height, isOpen, offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      offset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.grow}>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable accessible={false} onPress={() => onClose()} style={styles.grow} />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top + SPACE.md }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHandle />
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <Caption text={overline} />
                    <AppText role="heading" variant={overline ? 'title' : 'heading'}>
                      {title}
                    </AppText>
                    <Caption text={subtitle} />
                  </View>
                  <SheetCloseButton onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {contentHeight ? (
              <View style={[styles.shrink, { height: contentHeight === 'full' ? height : contentHeight }]}>
                {children}
              </View>
            ) : (
              <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.sheetBackdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  titles: { flex: 1, paddingVertical: SPACE.xs },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
