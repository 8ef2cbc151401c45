import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SocketResponse } from '../../../domain/api';
import { renameSocket } from '../../../infrastructure/services/sockets.service';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OfflineNote } from '../../components/QueryBoundary';
import { TextField } from '../../components/TextField';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';

const MAX_NAME_LENGTH = 40;

export function RenameSocketSheet({ socket, ...sheetProps }: SheetProps & { socket: SocketResponse }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('sockets.rename')} {...sheetProps}>
      <SocketNameForm socket={socket} onSaved={sheetProps.onClose} />
    </BottomSheet>
  );
}

function SocketNameForm({ socket, onSaved }: { socket: SocketResponse; onSaved(): void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const [name, setName] = useState(socket.name);
  const [error, setError] = useState<string>();
  const renameMutation = useExclusiveMutation({
    mutationKey: ['rename-socket', socket.id],
    mutationFn: () => renameSocket(api, queryClient, socket.id, name),
    onSuccess: onSaved,
  });

  function changeName(text: string) {
    setName(text);
    setError(undefined);
  }

  function submitName() {
    if (name.trim()) {
      renameMutation.mutate();
    } else {
      setError(t('sockets.nameMissing'));
    }
  }

  return (
    <>
      <TextField
        label={t('sockets.name')}
        value={name}
        error={error}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <Button
        label={t('common.save')}
        isDisabled={!isOnline}
        isPending={renameMutation.isPending}
        onPress={submitName}
      />
      <OfflineNote />
    </>
  );
}
