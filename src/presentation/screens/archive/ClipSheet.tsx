import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArchiveDayResponse } from '../../../domain/api';
import { SECOND_MS } from '../../../domain/time';
import { getClipUrl } from '../../../infrastructure/services/archive.service';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OfflineNote } from '../../components/QueryBoundary';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import type { ArchivePlayback } from './archivePlayback';

const CLIP_DURATIONS_SECONDS = [30, 60, 120, 300];

interface ClipFormProps {
  playback: ArchivePlayback;
  archiveDay: ArchiveDayResponse;
  onClose(): void;
}

export function ClipSheet({ isOpen, ...formProps }: SheetProps & ClipFormProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('archive.shareClip')} isOpen={isOpen} onClose={formProps.onClose}>
      <ClipForm {...formProps} />
    </BottomSheet>
  );
}

function ClipForm({ playback, archiveDay, onClose }: ClipFormProps) {
  const { t } = useTranslation();
  const { share } = useRuntime().adapters;
  const { formatInstant } = useFormatters();
  const isOnline = useIsOnline();
  const [startMs] = useState(playback.store.getState().timeMs);
  const [durationSeconds, setDurationSeconds] = useState(CLIP_DURATIONS_SECONDS[0]);
  const shareMutation = useMutation({
    mutationFn: () =>
      share.shareFile({
        url: getClipUrl(archiveDay, { startMs, endMs: startMs + durationSeconds * SECOND_MS }),
        fileName: `kalitka-${formatInstant(startMs, archiveDay.timeZone, 'YYYY-MM-DD-HHmmss')}.mp4`,
        mimeType: 'video/mp4',
      }),
    onSuccess: onClose,
  });
  const options = CLIP_DURATIONS_SECONDS.map(seconds => ({
    value: seconds,
    label: seconds < 60 ? t('archive.clipSeconds', { seconds }) : t('archive.clipMinutes', { minutes: seconds / 60 }),
  }));

  return (
    <>
      <AppText color="secondary">
        {t('archive.clipStart', { time: formatInstant(startMs, archiveDay.timeZone, 'HH:mm:ss') })}
      </AppText>
      <SegmentedControl options={options} value={durationSeconds} onChange={setDurationSeconds} />
      <Button
        label={t('archive.share')}
        icon="share-variant-outline"
        isDisabled={!isOnline}
        isPending={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
      <OfflineNote message={t('archive.clipOffline')} />
    </>
  );
}
