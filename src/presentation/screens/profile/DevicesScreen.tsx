import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SignedInDeviceResponse } from '../../../domain/api';
import { createDevicesQuery, signOutDevice } from '../../../infrastructure/services/profile.service';
import { Button } from '../../components/Button';
import { EmptyListCard, ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';

export function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useQuery(createDevicesQuery(useRuntime().api));

  return (
    <ScreenLayout title={t('profile.menu.Devices')}>
      <QueryBoundary query={devicesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {devices => (
          <ScreenScroll onRefresh={devicesQuery.refetch}>
            <ListCard>
              <ListRow
                title={devices.find(device => device.isCurrent)?.name || t('profile.devices.unnamed')}
                subtitle={t('profile.devices.current')}
                leading={<IconDisc name="cellphone-check" tone="success" />}
              />
            </ListCard>
            <OtherDevices devices={devices.filter(device => !device.isCurrent)} />
            {devices.length > 1 && <OfflineNote />}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function OtherDevices({ devices }: { devices: SignedInDeviceResponse[] }) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('profile.devices.others')} />
      {devices.length === 0 ? (
        <EmptyListCard message={t('profile.devices.noOthers')} />
      ) : (
        <ListCard>
          {devices.map(device => (
            <OtherDeviceRow key={device.id} device={device} />
          ))}
        </ListCard>
      )}
    </View>
  );
}

function OtherDeviceRow({ device }: { device: SignedInDeviceResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { formatInstant } = useFormatters();
  const timeZone = useTimeZone();
  const name = device.name || t('profile.devices.unnamed');
  const signOut = useConfirmedAction({
    runAction: () => signOutDevice(api, device.id),
    refreshData: () => queryClient.invalidateQueries(createDevicesQuery(api)),
    successMessage: t('profile.devices.signedOut'),
  });

  return (
    <>
      <ListRow
        title={name}
        subtitle={t('profile.devices.lastSeen', {
          day: formatInstant(device.lastSeenAt, timeZone, 'D MMMM'),
        })}
        leading={<IconDisc name="cellphone" tone="neutral" />}
        trailing={
          <Button
            label={t('profile.signOut')}
            accessibilityHint={name}
            appearance="dangerTinted"
            size="compact"
            isDisabled={!useIsOnline()}
            onPress={signOut.openSheet}
          />
        }
      />
      <ConfirmSheet
        {...signOut.sheetProps}
        title={t('profile.devices.signOutTitle', { name })}
        message={t('profile.devices.signOutMessage', {
          day: formatInstant(device.signedInAt, timeZone, 'D MMMM YYYY'),
        })}
        confirmLabel={t('profile.devices.signOutAction')}
      />
    </>
  );
}
