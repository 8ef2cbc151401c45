import type { ComponentType } from 'react';

export interface BankPageProps {
  url: string;
  label: string;
  /** Called before the page navigates. Returning false stops the navigation. */
  shouldNavigate(url: string): boolean;
  onLoad(): void;
  onError(): void;
}

export interface PaymentAdapters {
  /** Fills its parent with the bank's own page. The app never reads what is typed there. */
  BankPage: ComponentType<BankPageProps>;
}
