import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BankPageProps, PaymentAdapters } from '../paymentAdapters';

function PhoneBankPage({ url, label, shouldNavigate, onLoad, onError }: BankPageProps) {
  return (
    <WebView
      aria-label={label}
      source={{ uri: url }}
      // Keeps the page's cookies, cache and form data out of the app's storage.
      incognito
      saveFormDataDisabled
      onShouldStartLoadWithRequest={request => shouldNavigate(request.url)}
      // Android does not ask before a navigation that a form's POST starts, as 3-D Secure's does.
      onNavigationStateChange={state => shouldNavigate(state.url)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.page}
    />
  );
}

export const phonePaymentAdapters: PaymentAdapters = { BankPage: PhoneBankPage };

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
