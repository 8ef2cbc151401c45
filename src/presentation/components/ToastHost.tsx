import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FIXED_COLORS } from '../constants/colors';
import { RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { IconDisc } from './Icon';
import { ListRow } from './ListRow';
import { redrawToast, type ToastContent } from './toasts';

function ToastCard({ title, message, icon = 'check', tone = 'success' }: ToastContent) {
  return (
    <View role="alert" style={useStyles().card}>
      <ListRow title={title} subtitle={message} leading={<IconDisc name={icon} tone={tone} />} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null) };

/** The app has one host, and each open sheet has another because a modal covers the app's. */
export function ToastHost() {
  // A toast shown as a sheet closes would disappear with that sheet's host.
  useEffect(() => redrawToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top} />;
}

const useStyles = createThemedStyles(palette => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: `0 8px 24px ${FIXED_COLORS.toastShadow}`,
  },
}));
