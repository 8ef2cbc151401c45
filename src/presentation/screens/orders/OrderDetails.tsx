import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useShowTab } from '../../navigation/useShowTab';
import { OrderCard } from './OrderCard';
import { PhotoRow } from './PhotoRow';

export function OrderDetails({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { formatDay, formatFlat, formatInstant } = useFormatters();
  const showTab = useShowTab();
  const dayFormat = t('orders.dayFormats.long');

  return (
    <>
      <OrderCard
        order={order}
        subtitle={t('orders.placed', { time: formatInstant(order.createdAt, order.address.timeZone, 'D MMM, HH:mm') })}
        hasProgress={order.status !== 'cancelled'}
      />
      {order.status === 'new' && <Banner tone="primary" icon="clock-outline" message={t('orders.awaitingDate')} />}
      <ListCard>
        {order.scheduledDate && (
          <ValueRow label={t('orders.visitDate')}>{formatDay(order.scheduledDate, dayFormat)}</ValueRow>
        )}
        {order.preferredDate !== order.scheduledDate && (
          <ValueRow label={t('orders.preferredDate')}>{formatDay(order.preferredDate, dayFormat)}</ValueRow>
        )}
        <ValueRow label={t('orders.address')}>{formatFlat(order.address)}</ValueRow>
      </ListCard>
      {order.comment ? (
        <Card style={styles.comment}>
          <AppText variant="label" color="secondary">
            {t('orders.comment')}
          </AppText>
          <AppText selectable>{order.comment}</AppText>
        </Card>
      ) : null}
      <PhotoRow uris={order.photoUrls} />
      <Button
        label={t('orders.askSupport')}
        icon="message-text-outline"
        appearance="surface"
        size="compact"
        onPress={() => showTab('Support', { section: 'chat' })}
      />
    </>
  );
}

const styles = StyleSheet.create({ comment: { gap: SPACE.xs } });
