import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BOOKING_DAYS, MAX_COMMENT_LENGTH } from '../../../domain/orders';
import { addDays } from '../../../domain/time';
import type { OrderDraft } from '../../../infrastructure/services/order.service';
import { AppText } from '../../components/AppText';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { SelectField, TextField } from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { ORDER_ICONS } from './orderAppearance';
import { PhotoField } from './PhotoField';
import type { OrderChoices } from './useOrderForm';

type SheetField = 'type' | 'addressId' | 'preferredDate';

interface OrderFormFieldsProps extends OrderChoices {
  formik: FormikProps<OrderDraft>;
  today: string;
}

export function OrderFormFields({ formik, today, orderTypes, addresses }: OrderFormFieldsProps) {
  const { t } = useTranslation();
  const { formatDay, formatFlat } = useFormatters();
  const [openSheetField, setOpenSheetField] = useState<SheetField | null>(null);
  const { values, errors, touched, setFieldValue } = formik;
  const selectedType = orderTypes.find(type => type.code === values.type);
  const selectedAddress = addresses.find(address => address.id === values.addressId);

  const getSelectProps = (field: SheetField) => ({
    error: touched[field] ? errors[field] : undefined,
    onPress: () => setOpenSheetField(field),
  });
  const getSheetProps = (field: SheetField) => ({
    isOpen: openSheetField === field,
    value: values[field],
    onClose: () => setOpenSheetField(null),
    onChange: (value: string) => setFieldValue(field, value),
  });

  return (
    <>
      <SelectField
        {...getSelectProps('type')}
        label={t('orders.service')}
        icon={ORDER_ICONS[selectedType?.icon ?? 'tools'].icon}
        value={selectedType?.name}
        placeholder={t('newOrder.errors.choiceRequired')}
      />
      <SelectField
        {...getSelectProps('addressId')}
        label={t('orders.address')}
        icon="map-marker-outline"
        value={selectedAddress && formatFlat(selectedAddress)}
        placeholder={t('newOrder.errors.choiceRequired')}
      />
      <SelectField
        {...getSelectProps('preferredDate')}
        label={t('orders.preferredDate')}
        icon="calendar-month-outline"
        value={values.preferredDate && formatDay(values.preferredDate, t('orders.dayFormats.long'))}
        placeholder={t('newOrder.chooseDate')}
      />
      <View style={styles.comment}>
        <TextField
          multiline
          label={t('orders.comment')}
          placeholder={t('newOrder.commentPlaceholder')}
          value={values.comment}
          error={errors.comment}
          onChangeText={text => setFieldValue('comment', text)}
        />
        <AppText variant="caption" color={errors.comment ? 'error' : 'secondary'} isTabular style={styles.counter}>
          {`${values.comment.length} / ${MAX_COMMENT_LENGTH}`}
        </AppText>
      </View>
      <PhotoField photos={values.photos} onChange={photos => setFieldValue('photos', photos)} />

      <OptionSheet
        {...getSheetProps('type')}
        title={t('orders.service')}
        options={orderTypes.map(type => ({ value: type.code, label: type.name, ...ORDER_ICONS[type.icon] }))}
      />
      <OptionSheet
        {...getSheetProps('addressId')}
        title={t('orders.address')}
        options={addresses.map(address => ({
          value: address.id,
          label: formatFlat(address),
          description: address.city,
        }))}
      />
      <DateTimeSheet
        {...getSheetProps('preferredDate')}
        mode="date"
        title={t('orders.preferredDate')}
        value={values.preferredDate || today}
        minimumValue={today}
        maximumValue={addDays(today, MAX_BOOKING_DAYS)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { gap: SPACE.xs },
  counter: { alignSelf: 'flex-end' },
});
