import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Asks before its screen is closed with unsaved input. */
export function UnsavedChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('profile.unsaved.title')}
      message={t('profile.unsaved.message')}
      confirmLabel={t('profile.unsaved.discard')}
      cancelLabel={t('profile.unsaved.keep')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
