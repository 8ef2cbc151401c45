import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toasts';

/** Stays enabled offline, where the chat cannot reach support. */
export function CallSupportButton({ phone }: { phone: string }) {
  const { t } = useTranslation();

  function openDialer() {
    // Rejects on a device without a dialer.
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({ title: t('support.dialManually', { phone }), icon: 'phone-outline', tone: 'neutral' }),
    );
  }

  return <IconButton icon="phone-outline" appearance="tinted" label={t('support.call')} onPress={openDialer} />;
}
