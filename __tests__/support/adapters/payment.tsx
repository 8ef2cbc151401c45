import { View } from 'react-native';

export function createFakePaymentAdapters() {
  return { BankPage: props => <View testID="bank-page" {...props} /> };
}
