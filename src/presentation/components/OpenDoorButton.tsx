import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOpenDoor, type Door, type OpenDoorOptions } from '../hooks/useOpenDoor';
import { describeError } from '../i18n';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';

interface OpenDoorButtonProps
  extends OpenDoorOptions, Pick<ButtonProps, 'size' | 'style' | 'appearance' | 'isDisabled'> {
  door: Door;
  label?: string;
}

export function OpenDoorButton({
  door,
  label,
  onOpened,
  hasErrorBanner,
  appearance,
  isDisabled,
  ...buttonProps
}: OpenDoorButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requestOpening, error, isOpening, isOpened } = useOpenDoor(door, { onOpened, hasErrorBanner });

  return (
    <>
      {hasErrorBanner && error && <Banner tone="error" icon="alert-circle-outline" message={describeError(error)} />}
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
    </>
  );
}
