import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../domain/phone';
import { SPACE } from '../constants/layout';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';

interface PersonCardProps {
  person: { name: string; phone: string };
  trailing?: ReactNode;
}

/** The children go under the phone number. */
export function PersonCard({ person: { name, phone }, trailing, children }: PropsWithChildren<PersonCardProps>) {
  return (
    <Card style={styles.card}>
      <Avatar name={name} isLarge />
      <View style={styles.texts}>
        <AppText variant="subheading">{name || formatPhone(phone)}</AppText>
        {name ? (
          <AppText variant="caption" color="secondary">
            {formatPhone(phone)}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
