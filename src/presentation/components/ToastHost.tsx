import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FIXED_COLORS } from '../constants/colors';
import { RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { IconDisc } from './Icon';
import { ListRow } from './ListRow';
import { hideToast, redrawToast, type ToastContent } from './toasts';

/** It covers the header and its Back button, so a tap dismisses it. */
function ToastCard({ title, message, icon = 'check', tone = 'success' }: ToastContent) {
  const insets = useSafeAreaInsets();
  const margins = { marginLeft: insets.left + SPACE.sm, marginRight: insets.right + SPACE.sm };
  return (
    <View role="alert" style={[useStyles().card, margins]}>
      <Pressable accessible={false} onPress={hideToast}>
        <ListRow title={title} subtitle={message} leading={<IconDisc name={icon} tone={tone} />} />
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null) };

/** The app has one host, and each open sheet has another because a modal covers the app's. */
export function ToastHost() {
  // A toast shown as a sheet closes would disappear with that sheet's host.
  useEffect(() => redrawToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={Math.max(useSafeAreaInsets().top, SPACE.sm)} />;
}

const useStyles = createThemedStyles(palette => ({
  card: {
    alignSelf: 'stretch',
    borderWidth: 1,
    borderColor: palette.toastBorder,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: `0 8px 24px ${FIXED_COLORS.toastShadow}`,
  },
}));
