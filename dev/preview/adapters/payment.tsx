import { useEffect } from 'react';
import type { BankPageProps, PaymentAdapters } from '../../../src/infrastructure/adapters/paymentAdapters';

const FRAME_STYLE = { flex: 1, border: 0 };

/** A frame hides its navigations from the page around it, so the bank simulator announces its last one. */
function PreviewBankPage({ url, label, shouldNavigate, onLoad }: BankPageProps) {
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
