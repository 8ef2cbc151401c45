import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { CreateGuestPassResponse, IntercomResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../providers/RuntimeContext';
import { usePassDescription } from './usePassDescription';

export function CreatedPass({ guestPass, url, intercom }: CreateGuestPassResponse & { intercom: IntercomResponse }) {
  const { t } = useTranslation();
  const { share } = useRuntime().adapters;
  const { panelName, address } = intercom;
  const building = useFormatters().formatBuilding(address);
  const { name, kind, validity } = usePassDescription(guestPass, address.timeZone);
  const shareMutation = useMutation({
    mutationFn: () => share.shareText(t('guestPasses.shareText', { building, panelName, url })),
  });

  return (
    <ScreenLayout
      title={name}
      subtitle={panelName}
      footer={<Button label={t('guestPasses.share')} icon="share-variant" onPress={shareMutation.mutate} />}
    >
      <ScreenScroll>
        <MessageState
          icon="account-key-outline"
          tone="success"
          title={t('guestPasses.readyTitle')}
          message={t('guestPasses.readyMessage')}
        />
        <ListCard>
          <ValueRow label={t('guestPasses.kind')}>{kind}</ValueRow>
          <ValueRow label={t('guestPasses.valid')}>{validity}</ValueRow>
        </ListCard>
        <Card>
          <AppText selectable variant="label" color="primary">
            {url}
          </AppText>
        </Card>
      </ScreenScroll>
    </ScreenLayout>
  );
}
