import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AddressResponse } from '../../../domain/api';
import { getGivenName } from '../../../domain/names';
import { moment } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { OfflineNote } from '../../components/QueryBoundary';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSelectAccount, useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';

const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;
const HOURS_PER_DAY_PART = 6;

/** Home's title: a greeting and the selected address, which opens the list of the user's contracts. */
export function AddressSwitcher({ address }: { address: AddressResponse }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { formatFlat } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const user = useUserQuery().data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectMutation = useSelectAccount();

  const dayPart = DAY_PARTS[Math.floor(moment.tz(clock.now(), address.timeZone).hour() / HOURS_PER_DAY_PART)];
  const greeting = [t(`home.greeting.${dayPart}`), getGivenName(user?.name ?? '')].filter(Boolean).join(', ');
  const options = (user?.contracts ?? []).map(contract => ({
    value: contract.accountId,
    label: contract.addresses.map(formatFlat).join('\n'),
    description: t('home.contract', { contractNo: contract.contractNo }),
    icon: 'home-outline' as const,
  }));

  function showAddContract() {
    setIsSheetOpen(false);
    navigation.navigate('AddContract');
  }

  return (
    <>
      <Touchable accessibilityHint={t('home.switchAddress')} onPress={() => setIsSheetOpen(true)}>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {greeting}
        </AppText>
        <View style={styles.addressRow}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.address}>
            {formatFlat(address)}
          </AppText>
          {selectMutation.isPending ? (
            <Spinner label={t('common.loading')} />
          ) : (
            <Icon name="chevron-down" size={22} color="secondary" />
          )}
        </View>
      </Touchable>
      <OptionSheet
        title={t('home.addresses')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={options}
        value={address.accountId}
        isDisabled={!isOnline}
        onChange={accountId => accountId !== address.accountId && selectMutation.mutate(accountId)}
      >
        <Button
          label={t('addContract.action')}
          icon="plus"
          appearance="tinted"
          isDisabled={!isOnline}
          onPress={showAddContract}
        />
        <OfflineNote />
      </OptionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  address: { flexShrink: 1 },
});
