import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallSettingName } from '../../../infrastructure/services/callCheck.service';
import { Button } from '../../components/Button';
import { Icon, IconDisc, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';

type CheckName = CallSettingName | 'connection';

export const CHECK_ICONS: Record<CheckName, IconName> = {
  notifications: 'bell-outline',
  fullScreen: 'cellphone-lock',
  battery: 'battery-charging-outline',
  microphone: 'microphone-outline',
  connection: 'access-point-network',
};

interface CheckRowProps {
  name: CheckName;
  isPassed: boolean;
  isPending?: boolean;
  onFix(): void;
}

export function CheckRow({ name, isPassed, isPending, onFix }: CheckRowProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        leading={<IconDisc name={CHECK_ICONS[name]} tone={isPassed ? 'primary' : 'warning'} />}
        title={t(`callCheck.checks.${name}.title`)}
        subtitle={t(`callCheck.checks.${name}.${isPassed ? 'passed' : 'failed'}`)}
        trailing={<Icon name={isPassed ? 'check-circle' : 'alert-circle'} color={isPassed ? 'success' : 'warning'} />}
      />
      {!isPassed && (
        <Button
          label={t(`callCheck.checks.${name}.fix`)}
          appearance="tinted"
          size="compact"
          isPending={isPending}
          onPress={onFix}
          style={styles.fixButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fixButton: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
