import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesSheetProps {
  hasChanges: boolean;
  title?: string;
}

/** Asks before its screen is closed with unsaved input. */
export function UnsavedChangesSheet({ hasChanges, title }: UnsavedChangesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={title ?? t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
