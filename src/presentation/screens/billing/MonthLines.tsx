import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineType, ServiceCode, StatementLineResponse } from '../../../domain/api';
import type { StatementMonth } from '../../../domain/billing';
import { AppText } from '../../components/AppText';
import { EmptyListCard, ListCard } from '../../components/Card';
import { IconDisc, type TonedIcon } from '../../components/Icon';
import { ListRow, ValueRow } from '../../components/ListRow';
import { OfflineNote } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmailStatementSheet } from './EmailStatementSheet';
import { ServiceIcon } from './ServiceIcon';

const LINE_ICONS: Record<LineType, TonedIcon> = {
  fee: { name: 'calendar-month-outline', tone: 'primary' },
  top_up: { name: 'arrow-down', tone: 'success' },
  external_payment: { name: 'bank-outline', tone: 'success' },
  refund: { name: 'credit-card-refund-outline', tone: 'neutral' },
  adjustment: { name: 'plus-minus-variant', tone: 'neutral' },
  opening_balance: { name: 'history', tone: 'neutral' },
};

interface MonthLinesProps {
  month: StatementMonth;
  serviceCode: ServiceCode | null;
  isEmailEnabled: boolean;
}

export function MonthLines({ month, serviceCode, isEmailEnabled }: MonthLinesProps) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emailAction = { label: t('statement.sendByEmail'), isDisabled: !isOnline, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <View style={styles.section}>
        <SectionHeading title={formatMonth(month.month)} action={isEmailEnabled ? emailAction : undefined} />
        {month.lines.length > 0 ? (
          <ListCard>
            {month.lines.map(line => (
              <LineRow key={line.id} line={line} />
            ))}
          </ListCard>
        ) : (
          <EmptyListCard message={t(serviceCode ? 'statement.noServiceLines' : 'statement.noLines')} />
        )}
      </View>
      {serviceCode === null && (
        <ListCard>
          <ValueRow label={t('statement.openingBalance')}>{formatAmount(month.openingBalance)}</ValueRow>
          <ValueRow label={t('statement.closingBalance')}>{formatAmount(month.closingBalance)}</ValueRow>
        </ListCard>
      )}
      {isEmailEnabled && <OfflineNote message={t('statement.offlineNote')} />}
      <EmailStatementSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        month={month.month}
        serviceCode={serviceCode}
      />
    </>
  );
}

function LineRow({ line }: { line: StatementLineResponse }) {
  const { formatAmount, formatDay } = useFormatters();
  const isLargeText = useIsLargeText();
  const isCredit = line.kind === 'credit';
  const icon = line.serviceCode ? <ServiceIcon code={line.serviceCode} /> : <IconDisc {...LINE_ICONS[line.type]} />;
  return (
    <ListRow
      title={line.service}
      subtitle={[formatDay(line.date), line.note].filter(Boolean).join(' · ')}
      leading={!isLargeText && icon}
      trailing={
        <AppText variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {isCredit ? `+${formatAmount(line.amount)}` : formatAmount(`-${line.amount}`)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ section: { marginTop: -SPACE.md } });
