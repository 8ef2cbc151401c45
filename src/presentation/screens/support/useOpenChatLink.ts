import { useNavigation } from '@react-navigation/native';
import type { ChatLink } from '../../../domain/api';
import { useShowTab } from '../../navigation/useShowTab';

export function useOpenChatLink() {
  const { navigate } = useNavigation();
  const showTab = useShowTab();

  return (link: ChatLink, subjectId: string | null) => {
    const showDoors = () => showTab('Intercom', { section: 'doors' });
    const actions: Record<ChatLink, () => void> = {
      add_contract: () => navigate('AddContract'),
      top_up: () => navigate('TopUp'),
      statement: () => showTab('Payments', { section: 'statement' }),
      bills: () => showTab('Payments', { section: 'bills' }),
      payment_history: () => showTab('Payments', { section: 'history' }),
      services: () => navigate('Services'),
      network_status: () => navigate('NetworkStatus'),
      internet_schedule: () => navigate('InternetSchedule'),
      call_check: () => navigate('CallCheck'),
      notification_settings: () => navigate('NotificationSettings'),
      doors: showDoors,
      archive: subjectId ? () => navigate('Archive', { intercomId: subjectId }) : showDoors,
      household: () => navigate('Household'),
      city_wifi: () => navigate('CityWifi'),
      orders: () => showTab('Support', { section: 'orders' }),
      new_order: () => navigate('NewOrder'),
    };
    actions[link]();
  };
}
