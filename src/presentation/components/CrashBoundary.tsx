import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../providers/PaletteContext';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { ScreenScroll } from './ScreenScroll';

export class CrashBoundary extends Component<PropsWithChildren<{ onCrash(): void }>, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    this.props.onCrash();
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashMessage({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={useStyles().screen}>
      <ScreenScroll>
        <MessageState
          icon="alert-circle-outline"
          tone="error"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
        >
          <Button label={t('states.crashAction')} onPress={onRestart} />
        </MessageState>
      </ScreenScroll>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(palette => ({ screen: { flex: 1, backgroundColor: palette.background } }));
