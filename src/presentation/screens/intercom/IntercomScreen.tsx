import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps } from '../../navigation/routes';
import { DoorList } from './DoorList';
import { EventList } from './EventList';

export function IntercomScreen({ route, navigation }: TabScreenProps<'Intercom'>) {
  const { t } = useTranslation();
  const selectedSection = route.params?.section ?? 'doors';

  return (
    <ScreenLayout
      title={t('tabs.Intercom')}
      headerBottom={
        <SegmentedControl
          value={selectedSection}
          onChange={section => navigation.setParams({ section })}
          options={[
            { value: 'doors', label: t('intercom.doors') },
            { value: 'events', label: t('intercom.events') },
          ]}
        />
      }
    >
      {selectedSection === 'doors' ? <DoorList /> : <EventList />}
    </ScreenLayout>
  );
}
