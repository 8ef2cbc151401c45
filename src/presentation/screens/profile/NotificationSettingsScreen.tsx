import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { UpdateNotificationSettingsRequest } from '../../../domain/api';
import {
  createNotificationSettingsQuery,
  updateNotificationSettings,
} from '../../../infrastructure/services/profile.service';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { SavedToggle } from '../../components/SavedToggle';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useRuntime } from '../../providers/RuntimeContext';

const SETTING_ROWS = [
  { setting: 'notifyCalls', icon: 'phone-ring-outline', tone: 'primary' },
  { setting: 'notifyMissedCalls', icon: 'phone-missed-outline', tone: 'error' },
  { setting: 'notifyPayments', icon: 'wallet-outline', tone: 'success' },
  { setting: 'notifySupport', icon: 'message-text-outline', tone: 'accent' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const settingsQuery = useQuery(createNotificationSettingsQuery(api));

  async function saveSettings(changes: UpdateNotificationSettingsRequest) {
    await updateNotificationSettings(api, changes);
    await settingsQuery.refetch();
  }

  return (
    <ScreenLayout title={t('profile.menu.NotificationSettings')} subtitle={t('profile.notifications.scope')}>
      <QueryBoundary query={settingsQuery} skeleton={<ListSkeleton />}>
        {settings => (
          <ScreenScroll onRefresh={settingsQuery.refetch}>
            <ListCard>
              {SETTING_ROWS.map(({ setting, icon, tone }) => (
                <ListRow
                  key={setting}
                  title={t(`profile.notifications.${setting}`)}
                  subtitle={t(`profile.notifications.${setting}Note`)}
                  leading={<IconDisc name={icon} tone={tone} />}
                  trailing={
                    <SavedToggle
                      label={t(`profile.notifications.${setting}`)}
                      isChecked={settings[setting]}
                      saveValue={isEnabled => saveSettings({ [setting]: isEnabled })}
                    />
                  }
                />
              ))}
            </ListCard>
            {!settings.notifyCalls && (
              <Banner icon="bell-off-outline" message={t('profile.notifications.callsMuted')} />
            )}
            <OfflineNote />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
