import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { OrderResponse } from '../../../domain/api';
import { canCancelOrder } from '../../../domain/orders';
import { cancelOrder, createOrderQuery, createOrdersQuery } from '../../../infrastructure/services/order.service';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { OrderCardSkeleton } from './OrderCard';
import { OrderDetails } from './OrderDetails';

/** Starts from the list's copy, so that the screen opens at once and offline. */
function useOrderQuery(orderId: string) {
  const { api, queryClient } = useRuntime();
  const { language } = useFormatters();
  const listState = queryClient.getQueryState(createOrdersQuery(api, language).queryKey);
  return useQuery({
    ...createOrderQuery(api, language, orderId),
    initialData: listState?.data?.pages.flatMap(page => page.items).find(order => order.id === orderId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = orderQuery.data;
  const skeleton = (
    <>
      <OrderCardSkeleton />
      <ListSkeleton rowCount={2} />
    </>
  );

  return (
    <ScreenLayout
      title={order ? t('orders.numberedTitle', { number: order.number }) : t('orders.title')}
      // A notification can replace the order while the confirmation for the previous one is open.
      footer={order && canCancelOrder(order) && <CancelOrderButton key={order.id} order={order} />}
    >
      <QueryBoundary query={orderQuery} skeleton={skeleton}>
        {loadedOrder => (
          <ScreenScroll onRefresh={orderQuery.refetch}>
            <OrderDetails order={loadedOrder} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function CancelOrderButton({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const cancellation = useConfirmedAction({
    runAction: () => cancelOrder(api, order.id),
    refreshData: () => queryClient.invalidateQueries({ queryKey: ['orders'] }),
    successMessage: t('orders.cancelledToast'),
  });

  return (
    <>
      <Button
        label={t('orders.cancel')}
        appearance="dangerTinted"
        isDisabled={!useIsOnline()}
        onPress={cancellation.openSheet}
      />
      <OfflineNote />
      <ConfirmSheet
        {...cancellation.sheetProps}
        title={t('orders.cancelTitle')}
        message={t('orders.cancelMessage', { name: order.typeName })}
        confirmLabel={t('orders.confirmCancel')}
        cancelLabel={t('orders.keep')}
      />
    </>
  );
}
