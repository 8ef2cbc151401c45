import { useEffect, useEffectEvent } from 'react';
import type { BankPageProps, PaymentAdapters } from '../../../src/infrastructure/adapters/paymentAdapters';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A frame hides its navigations from the page around it, so the bank simulator announces its last one. */
function PreviewBankPage({ url, label, shouldNavigate, onLoad, onError }: BankPageProps) {
  // A frame does not report a failed load either, so a separate request finds out.
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).catch(() => reportError());
  }, [url]);

  useEffect(() => {
    function handleMessage(event: MessageEvent<{ navigationUrl?: string }>) {
      if (event.origin === new URL(url).origin && event.data.navigationUrl) {
        shouldNavigate(event.data.navigationUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldNavigate, url]);

  return <iframe src={url} title={label} onLoad={onLoad} style={FRAME_STYLE} />;
}

export const previewPaymentAdapters: PaymentAdapters = { BankPage: PreviewBankPage };
