import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { RADII } from '../../constants/layout';
import { createThemedStyles } from '../../providers/PaletteContext';

export function AmountDueCard({ label, amount, note }: { label: string; amount: string; note: string }) {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <AppText variant="caption" color="white" style={styles.dimmed}>
        {label}
      </AppText>
      <AppText variant="display" color="white">
        {amount}
      </AppText>
      <AppText variant="caption" color="white" style={styles.dimmed}>
        {note}
      </AppText>
    </Card>
  );
}

export function AmountDueSkeleton() {
  return <SkeletonBlock height={108} borderRadius={RADII.card} />;
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: 2, backgroundColor: palette.primaryFill },
  dimmed: { opacity: 0.92 },
}));
