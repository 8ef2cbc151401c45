import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useRuntime } from '../../providers/RuntimeContext';

export function LocationBlockedSheet({ isOpen, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { permissions } = useRuntime().adapters;

  function openSystemSettings() {
    onClose();
    permissions.openAppSettings();
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('parking.locationBlockedTitle')} onClose={onClose}>
      <AppText color="secondary">{t('parking.locationBlockedMessage')}</AppText>
      <Button label={t('common.openSettings')} onPress={openSystemSettings} />
    </BottomSheet>
  );
}
