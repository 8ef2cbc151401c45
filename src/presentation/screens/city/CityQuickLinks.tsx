import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ShortcutButton } from '../../components/ShortcutButton';

const QUICK_LINKS = [
  { route: 'Tv', icon: 'television-play', tone: 'accent' },
  { route: 'CityWifi', icon: 'wifi', tone: 'primary' },
  { route: 'Parking', icon: 'parking', tone: 'success' },
  { route: 'CityCameras', icon: 'cctv', tone: 'warning' },
] as const;

export function CityQuickLinks({ isParkingEnabled }: { isParkingEnabled: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card hasPadding={false} style={styles.row}>
      {QUICK_LINKS.filter(({ route }) => isParkingEnabled || route !== 'Parking').map(({ route, icon, tone }) => (
        <ShortcutButton
          key={route}
          icon={icon}
          tone={tone}
          label={t(`cityLinks.${route}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
