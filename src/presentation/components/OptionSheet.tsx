import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { SPACE } from '../constants/layout';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { IconDisc, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName; tone?: Tone }[];
  value: Value | null | undefined;
  isDisabled?: boolean;
  onChange(value: NoInfer<Value>): void;
}

/** A single choice. It closes when an option is chosen; the children go under the options. */
export function OptionSheet<Value extends string>({
  options,
  value,
  isDisabled,
  onChange,
  children,
  ...sheetProps
}: PropsWithChildren<OptionSheetProps<Value>>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <IconDisc name={option.icon} tone={option.tone} />}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACE.lg } });
