import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createOrderTypesQuery } from '../../../infrastructure/services/order.service';
import { Button } from '../../components/Button';
import { ContractBoundary } from '../../components/ContractBoundary';
import { MessageState } from '../../components/MessageState';
import { OfflineNote } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { FormSkeleton } from '../../components/Skeleton';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSelectedContract } from '../../hooks/useUser';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';
import { OrderFormFields } from './OrderFormFields';
import { useOrderForm, type OrderChoices } from './useOrderForm';

export function NewOrderScreen() {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const typesQuery = useQuery(createOrderTypesQuery(useRuntime().api, useFormatters().language));
  const addresses = useSelectedContract()?.addresses ?? [];

  if (typesQuery.data?.length && addresses.length) {
    return <OrderForm orderTypes={typesQuery.data} addresses={addresses} />;
  }
  return (
    <ScreenLayout title={t('newOrder.title')}>
      <ContractBoundary query={typesQuery} skeleton={<FormSkeleton fieldCount={4} />}>
        {() => (
          <ScreenScroll onRefresh={typesQuery.refetch}>
            <MessageState icon="tools" title={t('newOrder.noTypesTitle')} message={t('newOrder.noTypesMessage')}>
              <Button label={t('orders.askSupport')} onPress={() => showTab('Support', { section: 'chat' })} />
            </MessageState>
          </ScreenScroll>
        )}
      </ContractBoundary>
    </ScreenLayout>
  );
}

function OrderForm(choices: OrderChoices) {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const { formik, today, isSending, isSent } = useOrderForm(choices);

  // Leaving closes every screen above the tabs, so it waits while a call covers the form.
  const showOrders = useEffectEvent(() => showTab('Support', { section: 'orders' }));
  useEffect(() => {
    if (isSent && isVisible) {
      showOrders();
    }
  }, [isSent, isVisible]);

  function submitOrder() {
    // With the keyboard open, the date and its error are scrolled out of view.
    Keyboard.dismiss();
    formik.submitForm();
  }

  return (
    <ScreenLayout
      title={t('newOrder.title')}
      footer={
        <>
          <Button label={t('newOrder.send')} isDisabled={!isOnline} isPending={isSending} onPress={submitOrder} />
          <OfflineNote />
        </>
      }
    >
      <ScreenScroll>
        {/* Photos can take a minute to upload, and an edit made meanwhile would not be sent. */}
        <View style={[styles.fields, isSending && styles.locked]}>
          <OrderFormFields {...choices} formik={formik} today={today} />
        </View>
      </ScreenScroll>
      <UnsavedChangesSheet hasChanges={formik.dirty && !isSent} title={t('newOrder.discardTitle')} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
