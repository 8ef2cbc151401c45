import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { SPACE } from '../../constants/layout';

export function ButtonPair({ secondary, primary }: { secondary: ButtonProps; primary: ButtonProps }) {
  return (
    <View style={styles.row}>
      <Button appearance="tinted" style={styles.button} {...secondary} />
      <Button style={styles.button} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the buttons wrap onto a line each.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACE.sm },
});
