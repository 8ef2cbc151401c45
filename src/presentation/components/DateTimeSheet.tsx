import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_FORMAT, moment } from '../../domain/time';
import { useFormatters } from '../hooks/useFormatters';
import { useIsDark } from '../providers/PaletteContext';
import { useRuntime } from '../providers/RuntimeContext';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';

const VALUE_FORMATS = { date: DAY_FORMAT, time: 'HH:mm' };

/** Values are `YYYY-MM-DD` or `HH:mm` strings, which have no time zone and sort chronologically. */
interface DateTimeSheetProps extends SheetProps {
  mode: 'date' | 'time';
  title: string;
  subtitle?: string;
  value: string;
  minimumValue?: string;
  maximumValue?: string;
  onChange(value: string): void;
}

export function DateTimeSheet(props: DateTimeSheetProps) {
  return (
    <BottomSheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} subtitle={props.subtitle}>
      <DateTimeForm {...props} />
    </BottomSheet>
  );
}

function DateTimeForm({ mode, title, value, minimumValue, maximumValue, onChange, onClose }: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { DateWheel } = useRuntime().adapters;
  const [draftValue, setDraftValue] = useState(value);
  const valueFormat = VALUE_FORMATS[mode];

  function clampValue(candidate: string): string {
    if (minimumValue && candidate < minimumValue) {
      return minimumValue;
    }
    return maximumValue && candidate > maximumValue ? maximumValue : candidate;
  }

  return (
    <>
      <View style={styles.wheel}>
        <DateWheel
          mode={mode}
          label={title}
          value={moment(draftValue, valueFormat).toDate()}
          minimumValue={minimumValue ? moment(minimumValue, valueFormat).toDate() : undefined}
          maximumValue={maximumValue ? moment(maximumValue, valueFormat).toDate() : undefined}
          language={useFormatters().language}
          isDark={useIsDark()}
          onChange={date => setDraftValue(clampValue(moment(date).format(valueFormat)))}
        />
      </View>
      <Button
        label={t('common.done')}
        onPress={() => {
          onClose();
          onChange(draftValue);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignItems: 'center' } });
