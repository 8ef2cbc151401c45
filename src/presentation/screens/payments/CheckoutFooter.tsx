import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { OfflineNote } from '../../components/QueryBoundary';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../providers/PaletteContext';
import { CARD_TONES } from './appearance';
import { UnfinishedPaymentActions } from './UnfinishedPaymentActions';
import { NEW_CARD, type Checkout } from './useCheckout';
import { usePaymentTexts } from './usePaymentTexts';

export function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { formatAmount, formatKopecks } = useFormatters();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { form, unfinishedPayment } = checkout;
  const hasSelection = form.fields.some(field => field.isSelected);
  const hasErrors = form.fields.some(field => field.error);

  function getButtonLabel(): string {
    if (hasErrors) {
      return t('checkout.checkAmount');
    }
    if (!hasSelection) {
      return t('checkout.chooseBill');
    }
    return form.totalKopecks
      ? t('checkout.payAmount', { amount: formatKopecks(form.totalKopecks) })
      : t('checkout.pay');
  }

  if (unfinishedPayment) {
    return (
      <>
        <AppText variant="label" color="neutral" isCentered>
          {t('checkout.unfinished', { amount: formatAmount(unfinishedPayment.amount) })}
        </AppText>
        <UnfinishedPaymentActions payment={unfinishedPayment} onContinue={checkout.openCardSheet} />
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        {checkout.savedCards.length > 0 && <CardSelector checkout={checkout} />}
        <Button
          label={getButtonLabel()}
          isDisabled={!isOnline || !hasSelection || hasErrors}
          isPending={checkout.isStarting}
          onPress={form.submit}
          style={styles.grow}
        />
      </View>
      <OfflineNote message={t('checkout.offlineNote')} />
    </>
  );
}

function CardSelector({ checkout: { savedCards, savedCard, chooseCard } }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { describeCard } = usePaymentTexts();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const cardOptions = savedCards.map(card => ({
    value: card.id,
    label: describeCard(card),
    icon: 'credit-card-outline' as const,
    tone: CARD_TONES[card.cardBrand],
  }));

  return (
    <>
      <Touchable
        aria-label={`${t('checkout.payWith')}: ${savedCard ? describeCard(savedCard) : t('checkout.newCard')}`}
        onPress={() => setIsOpen(true)}
        style={styles.selector}
      >
        <View style={styles.selectorTitle}>
          <AppText variant="small" color="secondary">
            {savedCard ? t(`cards.brands.${savedCard.cardBrand}`) : t('receipt.card')}
          </AppText>
          <Icon name="chevron-down" size={16} color="secondary" />
        </View>
        <AppText variant="labelStrong">{savedCard?.cardMask ?? t('checkout.newCardShort')}</AppText>
      </Touchable>
      <OptionSheet
        title={t('checkout.payWith')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...cardOptions, { value: NEW_CARD, label: t('checkout.newCard'), icon: 'plus', tone: 'neutral' }]}
        value={savedCard?.id ?? NEW_CARD}
        onChange={chooseCard}
      />
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  grow: { flex: 1 },
  selector: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.button,
  },
  selectorTitle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.xs },
}));
