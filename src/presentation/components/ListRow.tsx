import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACE } from '../constants/layout';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is set. */
  trailing?: ReactNode;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({ title, subtitle, leading, trailing, isSelected, isDisabled, onPress }: ListRowProps) {
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDisabled ? 'secondary' : 'text'}>
          {title}
        </AppText>
        <Caption text={subtitle} />
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isOption && (
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'primary' : 'secondary'} />
      )}
      {!isOption && trailing === undefined && <Icon name="chevron-right" size={20} color="secondary" />}
    </Touchable>
  );
}

/** A label on the left and its value on the right. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText color="secondary" style={styles.texts}>
        {label}
      </AppText>
      {typeof children === 'string' ? (
        <AppText variant="bodyStrong" style={styles.value}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
