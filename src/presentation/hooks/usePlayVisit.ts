import { useNavigation } from '@react-navigation/native';
import { EVENT_PREROLL_MS, type DoorVisit } from '../../domain/visits';

export function usePlayVisit() {
  const navigation = useNavigation();
  return (visit: DoorVisit) =>
    navigation.navigate('Archive', { intercomId: visit.event.intercomId, startMs: visit.startMs - EVENT_PREROLL_MS });
}
