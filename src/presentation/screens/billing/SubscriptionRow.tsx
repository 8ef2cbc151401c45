import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCanManageBilling } from '../../hooks/useUser';
import { ServiceIcon } from './ServiceIcon';

export function SubscriptionRow({ service, onToggle }: { service: ServiceResponse; onToggle(): void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isOnline = useIsOnline();
  const canManageBilling = useCanManageBilling();
  const { code, name, monthlyFee, state } = service;
  const freeLabel = t(code === 'parking' ? 'services.freeInTest' : 'services.free');
  const rowProps = {
    title: name,
    subtitle: toKopecks(monthlyFee) > 0 ? t('services.monthlyFee', { amount: formatAmount(monthlyFee) }) : freeLabel,
    leading: <ServiceIcon code={code} />,
  };

  if (state === 'pending_on' || state === 'pending_off') {
    return <WrappingRow {...rowProps} trailing={<Badge label={t(`services.states.${state}`)} tone="warning" />} />;
  }
  if (!canManageBilling) {
    return <ListRow {...rowProps} />;
  }
  if (state === 'active') {
    return <ListRow {...rowProps} isDisabled={!isOnline} onPress={onToggle} />;
  }
  const connectButton = (
    <Button
      label={t('services.connect')}
      accessibilityHint={name}
      appearance="tinted"
      size="compact"
      isDisabled={!isOnline}
      onPress={onToggle}
    />
  );
  return <WrappingRow {...rowProps} trailing={connectButton} />;
}

/** With large text, `trailing` goes under the row. */
function WrappingRow({ trailing, ...rowProps }: ComponentProps<typeof ListRow>) {
  return useIsLargeText() ? (
    <View>
      <ListRow {...rowProps} />
      <View style={styles.wrappedTrailing}>{trailing}</View>
    </View>
  ) : (
    <ListRow {...rowProps} trailing={trailing} />
  );
}

const styles = StyleSheet.create({
  wrappedTrailing: { alignItems: 'flex-start', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
