import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WifiNetworkResponse } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toasts';
import { LIGHT_PALETTE } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { createThemedStyles, PaletteContext } from '../../providers/PaletteContext';
import { useRuntime } from '../../providers/RuntimeContext';

const PASSWORD_MASK = '••••••••••';

interface WifiNetworkCardProps {
  network: WifiNetworkResponse;
  isConnecting: boolean;
  onConnect(): void;
}

export function WifiNetworkCard({ network, isConnecting, onConnect }: WifiNetworkCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.grow}>
          <AppText variant="caption" color="white">
            {t(network.password ? 'cityWifi.network' : 'cityWifi.openNetwork')}
          </AppText>
          <AppText variant="title" color="white">
            {network.ssid}
          </AppText>
        </View>
        <Icon name="wifi" size={40} color="white" />
      </View>
      {network.password ? <PasswordRow password={network.password} /> : null}
      {/* The card is blue in both themes, so its button stays white. */}
      <PaletteContext value={LIGHT_PALETTE}>
        <Button label={t('cityWifi.connect')} appearance="surface" isPending={isConnecting} onPress={onConnect} />
      </PaletteContext>
    </Card>
  );
}

function PasswordRow({ password }: { password: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { share } = useRuntime().adapters;
  const [isRevealed, setIsRevealed] = useState(false);

  function copyPassword() {
    share.copyText(password);
    showToast({ title: t('cityWifi.passwordCopied'), icon: 'content-copy' });
  }

  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <AppText variant="caption" color="white">
          {t('cityWifi.password')}
        </AppText>
        <AppText aria-hidden={!isRevealed} variant="subheading" color="white">
          {isRevealed ? password : PASSWORD_MASK}
        </AppText>
      </View>
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        color="white"
        label={t(isRevealed ? 'cityWifi.hidePassword' : 'cityWifi.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
      <IconButton icon="content-copy" color="white" label={t('cityWifi.copyPassword')} onPress={copyPassword} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { gap: SPACE.md, backgroundColor: palette.primaryFill },
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
}));
