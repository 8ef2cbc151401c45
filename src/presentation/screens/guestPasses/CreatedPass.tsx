import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CreateGuestPassResponse, IntercomResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ValueRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { showToast } from '../../components/toasts';
import { SPACE } from '../../constants/layout';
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

  function copyLink() {
    share.copyText(url);
    showToast({ title: t('guestPasses.linkCopied'), icon: 'content-copy' });
  }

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
        <Card hasPadding={false} style={styles.linkCard}>
          <AppText variant="label" color="primary" numberOfLines={1} style={styles.link}>
            {url}
          </AppText>
          <IconButton icon="content-copy" color="primary" label={t('guestPasses.copyLink')} onPress={copyLink} />
        </Card>
        <ListCard>
          <ValueRow label={t('guestPasses.kind')}>{kind}</ValueRow>
          <ValueRow label={t('guestPasses.valid')}>{validity}</ValueRow>
        </ListCard>
      </ScreenScroll>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  linkCard: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  link: { flex: 1, margin: SPACE.sm },
});
