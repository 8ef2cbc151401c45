import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="secondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        appearance={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} appearance="tinted" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACE.sm } });
