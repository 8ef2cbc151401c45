import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OrderResponse, OrderStatus } from '../../../domain/api';
import { isOrderOpen, ORDER_STEPS } from '../../../domain/orders';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { RowSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII, SPACE } from '../../constants/layout';
import { createThemedStyles } from '../../providers/PaletteContext';
import { ORDER_ICONS, ORDER_STATUS_TONES } from './orderAppearance';

const MIN_TEXTS_WIDTH = 144;
// Four step names share one line.
const MAX_STEP_FONT_SCALE = 1.1;

interface OrderCardProps {
  order: OrderResponse;
  subtitle: string;
  hasProgress: boolean;
}

export function OrderCard({ order, subtitle, hasProgress }: OrderCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = ORDER_ICONS[order.icon];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc name={icon} tone={isOrderOpen(order) ? tone : 'neutral'} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{order.typeName}</AppText>
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          </View>
          <Badge label={t(`orders.statuses.${order.status}`)} tone={ORDER_STATUS_TONES[order.status]} />
        </View>
      </View>
      {hasProgress && <OrderProgress status={order.status} />}
    </Card>
  );
}

export function OrderCardSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RowSkeleton />
      <SkeletonBlock height={24} />
    </Card>
  );
}

/** Hidden from screen readers, which get the status from the badge. */
function OrderProgress({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = ORDER_STEPS.indexOf(status);
  return (
    <View aria-hidden style={styles.steps}>
      {ORDER_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <AppText
            variant="tiny"
            color={index === currentIndex ? 'text' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
          >
            {t(`orders.statuses.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  // With large text, the badge wraps under the texts and leaves them the whole width.
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  texts: { flexGrow: 1, flexBasis: MIN_TEXTS_WIDTH },
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: RADII.full, backgroundColor: palette.tones.neutral.tint },
  reachedBar: { backgroundColor: palette.primaryFill },
}));
