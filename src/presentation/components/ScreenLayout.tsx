import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '../constants/colors';
import { SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { AppText, Caption } from './AppText';
import { IconButton } from './IconButton';

interface ScreenLayoutProps {
  /** A string gets the standard title style; an element replaces it. */
  title?: ReactNode;
  subtitle?: string;
  headerRight?: ReactNode;
  headerBottom?: ReactNode;
  /** Stays under the thumb, above the keyboard. */
  footer?: ReactNode;
  hasBackButton?: boolean;
  /** `plain` is one surface with no header border; `fullScreen` hides the header and the footer. */
  appearance?: 'standard' | 'plain' | 'fullScreen';
}

const HasBottomSpacerContext = createContext(false);

/** The padding that keeps a screen's last row clear of the home bar. It is 0 above a tab bar or a footer. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  return useContext(HasBottomSpacerContext) || isTab ? 0 : insets.bottom;
}

function useIsTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Every screen's frame, and the one owner of safe-area insets and keyboard avoidance. It does not scroll. */
export function ScreenLayout({
  title,
  subtitle,
  headerRight,
  headerBottom,
  footer,
  hasBackButton,
  appearance = 'standard',
  children,
}: PropsWithChildren<ScreenLayoutProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const isFullScreen = appearance === 'fullScreen';
  const hasFooter = Boolean(footer) && !isFullScreen;
  // Without the spacer, the content scrolls under the home bar.
  const hasBottomSpacer = !isTab && (hasFooter || appearance !== 'standard');

  return (
    <View style={[styles.grow, styles[appearance], { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isFullScreen && <StatusBar hidden />}
      <KeyboardAvoidingView behavior="padding" style={styles.grow}>
        {!isFullScreen && (
          <View style={[styles.header, appearance === 'standard' && styles.headerBorder, { paddingTop: insets.top }]}>
            <View style={styles.titleRow}>
              {(hasBackButton ?? !isTab) && (
                <IconButton
                  icon="arrow-left"
                  label={t('common.back')}
                  onPress={navigation.goBack}
                  style={styles.backButton}
                />
              )}
              <View style={styles.grow}>
                {typeof title === 'string' ? (
                  <AppText role="heading" variant={isTab ? 'title' : 'subheading'} numberOfLines={1}>
                    {title}
                  </AppText>
                ) : (
                  title
                )}
                <Caption text={subtitle} numberOfLines={1} />
              </View>
              {headerRight}
            </View>
            {headerBottom && <View style={styles.headerBottom}>{headerBottom}</View>}
          </View>
        )}
        <View style={[styles.grow, isFullScreen && { marginTop: insets.top }]}>
          <HasBottomSpacerContext value={hasBottomSpacer}>{children}</HasBottomSpacerContext>
        </View>
        {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
      {hasBottomSpacer && <View style={[hasFooter && styles.plain, { height: insets.bottom }]} />}
    </View>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles(palette => ({
  grow: { flex: 1 },
  standard: { backgroundColor: palette.background },
  plain: { backgroundColor: palette.surface },
  fullScreen: { backgroundColor: FIXED_COLORS.videoBackground },
  header: { paddingHorizontal: SPACE.lg, backgroundColor: palette.surface },
  headerBorder: { borderBottomWidth: 1, borderColor: palette.border },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: 56, paddingVertical: 6 },
  backButton: { marginLeft: -10 },
  headerBottom: { paddingBottom: SPACE.md },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
