import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasDisabledRingSetting, requestInitialCallSettings } from '../../../infrastructure/services/callCheck.service';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useSelectedContract } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { CHECK_ICONS } from './CheckRow';
import { useCallSettingsQuery } from './useCallReadiness';

const ANSWERED_STORAGE_KEY = 'call-permissions-answered';

/** Gives the reasons for the system's permission dialogs, once per phone, after sign-in. */
export function CallPermissionSheet() {
  const { t } = useTranslation();
  const { adapters } = useRuntime();
  const hasContract = Boolean(useSelectedContract());
  const { data: settings = [], refetch } = useCallSettingsQuery();
  const [isAnswered, setIsAnswered] = useState(true);
  // The full-screen setting has no dialog, so it is left to Home's warning.
  const missingSettings = settings.filter(({ name, isEnabled }) => !isEnabled && name !== 'fullScreen');
  const isNeeded = hasContract && hasDisabledRingSetting(missingSettings);

  useEffect(() => {
    if (isNeeded) {
      adapters.storage.getItem(ANSWERED_STORAGE_KEY).then(value => setIsAnswered(value !== null));
    }
  }, [adapters, isNeeded]);

  const requestMutation = useMutation({
    mutationFn: () => requestInitialCallSettings(adapters),
    onSettled: () => refetch(),
  });

  function closeSheet() {
    setIsAnswered(true);
    adapters.storage.setItem(ANSWERED_STORAGE_KEY, 'true');
  }

  function showSystemDialogs() {
    closeSheet();
    requestMutation.mutate();
  }

  return (
    <BottomSheet
      isOpen={isNeeded && !isAnswered}
      onClose={closeSheet}
      title={t('callCheck.permissionTitle')}
      subtitle={t('callCheck.permissionMessage')}
    >
      <View style={styles.reasons}>
        {missingSettings.map(({ name }) => (
          <ListRow
            key={name}
            leading={<IconDisc name={CHECK_ICONS[name]} />}
            title={t(`callCheck.checks.${name}.title`)}
            subtitle={t(`callCheck.checks.${name}.reason`)}
          />
        ))}
      </View>
      <Button label={t('callCheck.permissionConfirm')} onPress={showSystemDialogs} />
      <Button label={t('callCheck.permissionDismiss')} appearance="tinted" onPress={closeSheet} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginHorizontal: -SPACE.lg },
});
