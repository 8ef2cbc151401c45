import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SocketResponse } from '../../../domain/api';
import { switchSocket } from '../../../infrastructure/services/sockets.service';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { FieldError } from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useHomeClock } from '../../hooks/useHomeClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { RenameSocketSheet } from './RenameSocketSheet';
import { useSocketCommand } from './useSocketCommand';

export function SocketCard({ socket }: { socket: SocketResponse }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { formatDateTime } = useHomeClock();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [isRenaming, setIsRenaming] = useState(false);
  const command = useSocketCommand((powered: boolean) => switchSocket(api, socket.id, powered));

  // Offline, a cached pending state has long expired.
  const reportedPendingPowered = isOnline ? socket.pendingPowered : null;
  const pendingPowered = reportedPendingPowered ?? (command.isPending ? command.variables : null);
  const isPending = pendingPowered !== null;
  // A socket of unknown state offers the safe direction.
  const direction = (pendingPowered ?? socket.powered === false) ? 'on' : 'off';

  function describeState(): string {
    if (isPending) {
      return t('sockets.waiting');
    }
    if (socket.powered === null || !socket.lastChangedAt) {
      return t('sockets.neverConnected');
    }
    if (!socket.isOnline) {
      return t(socket.powered ? 'sockets.offlineWasOn' : 'sockets.offlineWasOff');
    }
    return t(socket.powered ? 'sockets.onSince' : 'sockets.offSince', { time: formatDateTime(socket.lastChangedAt) });
  }

  return (
    <Card role="group" aria-label={socket.name} hasPadding={false}>
      <View style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.summary}>
          <ListRow
            title={socket.name}
            subtitle={describeState()}
            leading={
              <IconDisc
                name={socket.isOnline ? 'power-socket-eu' : 'wifi-off'}
                tone={socket.isOnline && socket.powered ? 'warning' : 'neutral'}
                size={48}
              />
            }
            trailing={null}
            isDisabled={!isOnline}
            onPress={() => setIsRenaming(true)}
          />
        </View>
        <Button
          label={t(isPending ? `sockets.switching.${direction}` : `sockets.switch.${direction}`)}
          accessibilityHint={socket.name}
          appearance={direction === 'off' ? 'primary' : 'tinted'}
          size="compact"
          isDisabled={!isOnline || isPending}
          isPending={isPending}
          onPress={() => command.mutate(direction === 'on')}
          style={isLargeText && styles.wrappedButton}
        />
      </View>
      {socket.commandTimedOut && !isPending && (
        <View style={styles.error}>
          <FieldError message={t('sockets.unconfirmed')} />
        </View>
      )}
      <RenameSocketSheet socket={socket} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs, paddingRight: SPACE.lg },
  summary: { flex: 1, marginRight: -SPACE.sm },
  wrappedButton: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
