import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOvernightRule, WEEKDAYS, type RuleDraft } from '../../../domain/schedule';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { FilterChips } from '../../components/FilterChips';
import { SectionHeading } from '../../components/SectionHeading';
import { FieldError, SelectField } from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { DayPicker } from './DayChips';

const DAY_PRESETS = [
  { name: 'everyDay', days: WEEKDAYS },
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'weekend', days: [6, 7] },
] as const;

export function RuleFields({ draft, onChange }: { draft: RuleDraft; onChange(changes: Partial<RuleDraft>): void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isOvernight = isOvernightRule(draft);

  return (
    <>
      <View>
        <SectionHeading title={t('schedule.form.time')} />
        <Card style={styles.timeCard}>
          <View style={[styles.timeFields, !isLargeText && styles.row]}>
            <TimeField label={t('schedule.form.start')} value={draft.start} onChange={start => onChange({ start })} />
            <TimeField label={t('schedule.form.end')} value={draft.end} onChange={end => onChange({ end })} />
          </View>
          {draft.start === draft.end && <FieldError message={t('schedule.form.equalTimes')} />}
          {isOvernight && <Banner icon="weather-night" tone="accent" message={t('schedule.endsNextDay')} />}
        </Card>
      </View>
      <View>
        <SectionHeading title={t('schedule.form.days')} />
        <Card style={styles.dayCard}>
          <DayPicker days={draft.days} onChange={days => onChange({ days })} />
          {draft.days.length === 0 && <FieldError message={t('schedule.form.noDays')} />}
        </Card>
        <FilterChips
          options={DAY_PRESETS.map(({ name, days }) => ({ value: days.join(), label: t(`schedule.form.${name}`) }))}
          value={draft.days.join()}
          onChange={value => onChange({ days: value.split(',').map(Number) })}
        />
      </View>
      {isOvernight && (
        <AppText variant="caption" color="secondary">
          {t('schedule.form.overnightHint', { start: draft.start, end: draft.end })}
        </AppText>
      )}
    </>
  );
}

function TimeField({ label, value, onChange }: { label: string; value: string; onChange(value: string): void }) {
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={!isLargeText && styles.timeField}>
      <SelectField label={label} icon="clock-outline" value={value} onPress={() => setIsOpen(true)} />
      <DateTimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        mode="time"
        title={label}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeCard: { gap: SPACE.md },
  timeFields: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  timeField: { flex: 1 },
  dayCard: { gap: SPACE.sm, padding: SPACE.md, marginBottom: SPACE.sm },
});
