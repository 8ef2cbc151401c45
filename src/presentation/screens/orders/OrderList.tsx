import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { OrderResponse } from '../../../domain/api';
import { isOrderOpen } from '../../../domain/orders';
import { createOrdersQuery } from '../../../infrastructure/services/order.service';
import { Button } from '../../components/Button';
import { ContractBoundary } from '../../components/ContractBoundary';
import { MessageState } from '../../components/MessageState';
import { OfflineNote } from '../../components/QueryBoundary';
import { ScreenFooter } from '../../components/ScreenLayout';
import { useScreenListProps } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import { usePagedListProps } from '../../components/usePagedListProps';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { OrderCard, OrderCardSkeleton } from './OrderCard';

function groupOrders(orders: OrderResponse[]) {
  return [
    { key: 'open', data: orders.filter(isOrderOpen) },
    { key: 'earlier', data: orders.filter(order => !isOrderOpen(order)) },
  ].filter(section => section.data.length > 0);
}

export function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const ordersQuery = useInfiniteQuery(createOrdersQuery(useRuntime().api, useFormatters().language));
  const listProps = useScreenListProps(ordersQuery.refetch);
  const pagedListProps = usePagedListProps(ordersQuery);
  const skeleton = (
    <>
      <OrderCardSkeleton />
      <OrderCardSkeleton />
    </>
  );

  return (
    <ContractBoundary query={ordersQuery} skeleton={skeleton}>
      {orders => (
        <>
          <SectionList
            {...listProps}
            {...pagedListProps}
            sections={groupOrders(orders)}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) =>
              section.key === 'earlier' ? <SectionHeading title={t('orders.earlier')} /> : null
            }
            renderItem={({ item }) => <OrderListItem order={item} />}
            ListEmptyComponent={
              <MessageState icon="tools" title={t('orders.emptyTitle')} message={t('orders.emptyMessage')} />
            }
          />
          <ScreenFooter>
            <Button
              label={t('newOrder.title')}
              icon="plus"
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('NewOrder')}
            />
            <OfflineNote />
          </ScreenFooter>
        </>
      )}
    </ContractBoundary>
  );
}

function OrderListItem({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatBuilding } = useFormatters();
  const day = order.scheduledDate ?? order.preferredDate;
  const subtitle = isOrderOpen(order)
    ? `${formatDay(day, t('orders.dayFormats.short'))} · ${formatBuilding(order.address)}`
    : formatDay(day, 'D MMM YYYY');
  return (
    <Touchable onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.item}>
      <OrderCard order={order} subtitle={subtitle} hasProgress={isOrderOpen(order)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ item: { marginBottom: SPACE.md } });
