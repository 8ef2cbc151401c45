import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress(): void; isDisabled?: boolean };
}

/** Goes directly above its card, with no gap: its own height provides the spacing. */
export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable disabled={action.isDisabled} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="labelStrong" color={action.isDisabled ? 'secondary' : 'primary'}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACE.xl },
});
