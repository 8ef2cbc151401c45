import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SPACE } from '../../constants/layout';

interface AuthPageProps {
  title: string;
  subtitle: ReactNode;
  illustration?: ReactNode;
  hasBackButton?: boolean;
}

export function AuthPage({ title, subtitle, illustration, hasBackButton, children }: PropsWithChildren<AuthPageProps>) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    // The system reveals only the focused field; this also reveals the button under it.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <ScreenLayout appearance="plain" hasBackButton={hasBackButton}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {illustration}
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="secondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
        {children}
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.xl, paddingBottom: SPACE.sm },
  subtitle: { marginTop: -SPACE.sm, marginBottom: SPACE.md },
});
