import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOpenDoor, type Door } from '../hooks/useOpenDoor';
import { Button, type ButtonProps } from './Button';

interface OpenDoorButtonProps extends Pick<ButtonProps, 'size' | 'style' | 'appearance' | 'isDisabled'> {
  door: Door;
  label?: string;
  onOpened?(): void;
}

export function OpenDoorButton({ door, label, onOpened, appearance, isDisabled, ...buttonProps }: OpenDoorButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requestOpening, isOpening, isOpened } = useOpenDoor(door, onOpened);

  return (
    <Button
      {...buttonProps}
      label={isOpened ? t('door.opened') : (label ?? t('door.open'))}
      accessibilityHint={door.panelName}
      icon={isOpened ? 'check' : 'lock-open-variant'}
      appearance={isOpened ? 'success' : appearance}
      isPending={isOpening}
      isDisabled={!isOpened && (isDisabled || !isOnline)}
      onPress={requestOpening}
    />
  );
}
