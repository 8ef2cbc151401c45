import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { FIXED_COLORS } from '../constants/colors';
import { RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { AppText } from './AppText';

export function Card({ hasPadding = true, style, ...props }: ViewProps & { hasPadding?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, hasPadding && styles.padded, style]} {...props} />;
}

/** Takes the position of a list that has no rows, on a screen that has other content. */
export function EmptyListCard({ message }: { message: string }) {
  return (
    <Card>
      <AppText color="secondary">{message}</AppText>
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn as its slice of a `ListCard`. */
export function ListCardItem({ index, itemCount, children }: PropsWithChildren<{ index: number; itemCount: number }>) {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.firstItem, index === itemCount - 1 && styles.lastItem]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADII.card,
    overflow: 'hidden',
    boxShadow: `0 1px 3px ${FIXED_COLORS.shadow}`,
  },
  padded: { padding: SPACE.lg },
  divider: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: palette.border },
  item: { backgroundColor: palette.surface },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
