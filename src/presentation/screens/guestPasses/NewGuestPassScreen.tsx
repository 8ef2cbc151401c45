import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IntercomResponse } from '../../../domain/api';
import { MAX_GUEST_NAME_LENGTH, PASS_DURATIONS_HOURS } from '../../../domain/guestPasses';
import { createGuestPass, createGuestPassesQuery } from '../../../infrastructure/services/guestPass.service';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DoorBoundary } from '../../components/DoorBoundary';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineNote } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CreatedPass } from './CreatedPass';

const DEFAULT_DURATION_HOURS = 3;

export function NewGuestPassScreen({ route }: ScreenProps<'NewGuestPass'>) {
  const { t } = useTranslation();
  return (
    <DoorBoundary intercomId={route.params.intercomId} title={t('guestPasses.new')}>
      {intercom => <NewPassForm intercom={intercom} />}
    </DoorBoundary>
  );
}

function NewPassForm({ intercom }: { intercom: IntercomResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const [guestName, setGuestName] = useState('');
  const [isSingleUse, setIsSingleUse] = useState(true);
  const [durationHours, setDurationHours] = useState(DEFAULT_DURATION_HOURS);
  const createMutation = useMutation({
    mutationFn: () =>
      createGuestPass(api, intercom.id, { guestName, isSingleUse, durationMinutes: durationHours * 60 }),
    onSuccess: () => queryClient.invalidateQueries(createGuestPassesQuery(api, intercom.id)),
  });

  if (createMutation.data) {
    return <CreatedPass {...createMutation.data} intercom={intercom} />;
  }
  return (
    <ScreenLayout
      title={t('guestPasses.new')}
      subtitle={intercom.panelName}
      footer={
        <>
          <Button
            label={t('guestPasses.create')}
            icon="link-variant"
            isDisabled={!isOnline}
            isPending={createMutation.isPending}
            onPress={createMutation.mutate}
          />
          <OfflineNote />
        </>
      }
    >
      <ScreenScroll>
        <TextField
          label={t('guestPasses.guestName')}
          placeholder={t('guestPasses.guestNamePlaceholder')}
          value={guestName}
          maxLength={MAX_GUEST_NAME_LENGTH}
          autoComplete="off"
          onChangeText={setGuestName}
        />
        <View role="radiogroup" aria-label={t('guestPasses.kind')}>
          <SectionHeading title={t('guestPasses.kind')} />
          <ListCard>
            <ListRow
              title={t('guestPasses.singleUse')}
              subtitle={t('guestPasses.singleUseNote')}
              leading={<IconDisc name="package-variant-closed" />}
              isSelected={isSingleUse}
              onPress={() => setIsSingleUse(true)}
            />
            <ListRow
              title={t('guestPasses.reusable')}
              subtitle={t('guestPasses.reusableNote')}
              leading={<IconDisc name="repeat" tone="accent" />}
              isSelected={!isSingleUse}
              onPress={() => setIsSingleUse(false)}
            />
          </ListCard>
        </View>
        <View>
          <SectionHeading title={t('guestPasses.duration')} />
          <SegmentedControl
            options={PASS_DURATIONS_HOURS.map(count => ({ value: count, label: t('guestPasses.hours', { count }) }))}
            value={durationHours}
            onChange={setDurationHours}
          />
        </View>
      </ScreenScroll>
      <UnsavedChangesSheet hasChanges={guestName.trim() !== ''} />
    </ScreenLayout>
  );
}
