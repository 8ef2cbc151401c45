import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressResponse, OrderTypeResponse } from '../../../domain/api';
import { validateOrder } from '../../../domain/orders';
import { getDay } from '../../../domain/time';
import { OrderSender, type OrderDraft } from '../../../infrastructure/services/order.service';
import { showToast } from '../../components/toasts';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useRuntime } from '../../providers/RuntimeContext';

/** Neither list is empty. */
export interface OrderChoices {
  orderTypes: OrderTypeResponse[];
  addresses: AddressResponse[];
}

export function useOrderForm({ orderTypes, addresses }: OrderChoices) {
  const { t } = useTranslation();
  const { api, clock, queryClient } = useRuntime();
  const [sender] = useState(() => new OrderSender(api));
  const sendMutation = useExclusiveMutation({
    mutationKey: ['send-order'],
    mutationFn: sender.sendOrder,
    onSuccess(order) {
      queryClient.invalidateQueries({ queryKey: ['orders'] });
      showToast({ title: t('newOrder.sentToast'), message: order.typeName });
    },
  });

  function getTodayAtAddress(addressId: string): string {
    const { timeZone } = addresses.find(address => address.id === addressId) ?? addresses[0];
    return getDay(clock.now(), timeZone);
  }

  const formik = useFormik<OrderDraft>({
    initialValues: { type: orderTypes[0].code, addressId: addresses[0].id, preferredDate: '', comment: '', photos: [] },
    validate(draft) {
      const errors = Object.entries(validateOrder(draft, getTodayAtAddress(draft.addressId)));
      return Object.fromEntries(errors.map(([field, error]) => [field, t(`newOrder.errors.${error}`)]));
    },
    onSubmit: async draft => sendMutation.mutate(draft),
  });

  return {
    formik,
    today: getTodayAtAddress(formik.values.addressId),
    isSending: sendMutation.isPending,
    isSent: sendMutation.isSuccess,
  };
}
