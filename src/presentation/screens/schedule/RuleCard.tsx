import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOvernightRule, upsertRule, type RuleDraft } from '../../../domain/schedule';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { DayChips } from './DayChips';
import { useSaveRules } from './useSaveRules';
import { useWeekdays } from './useWeekdays';

const TOGGLE_COLUMN_WIDTH = 60;

export function RuleCard({ rule, isEditable }: { rule: RuleDraft; isEditable: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMutation = useSaveRules(upsertRule);
  const isEnabled = saveMutation.isPending ? saveMutation.variables.enabled : rule.enabled;
  const times = `${rule.start} – ${rule.end}`;
  const ending = t(isOvernightRule(rule) ? 'schedule.endsNextDay' : 'schedule.endsSameDay');
  const dayNames = useWeekdays().flatMap(({ day, name }) => (rule.days.includes(day) ? [name] : []));

  return (
    <Card hasPadding={false}>
      <Touchable
        aria-label={[times, ending, ...dayNames].join(', ')}
        accessibilityHint={t('schedule.editRule')}
        disabled={!isEditable}
        onPress={() => navigation.navigate('ScheduleRule', { rule: { ...rule, enabled: isEnabled } })}
        style={styles.content}
      >
        <View style={styles.texts}>
          <AppText variant="heading" color={isEnabled ? 'text' : 'secondary'}>
            {times}
          </AppText>
          <AppText variant="caption" color="secondary">
            {ending}
          </AppText>
        </View>
        <DayChips days={rule.days} isMuted={!isEnabled} />
      </Touchable>
      <View style={styles.toggle}>
        <Toggle
          label={times}
          isChecked={isEnabled}
          isDisabled={!isEditable}
          onChange={enabled => saveMutation.mutate({ ...rule, enabled })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg },
  texts: { paddingRight: TOGGLE_COLUMN_WIDTH },
  toggle: { position: 'absolute', top: SPACE.lg, right: SPACE.lg },
});
