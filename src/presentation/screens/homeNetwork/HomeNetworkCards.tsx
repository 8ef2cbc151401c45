import type { HomeResponse } from '../../../domain/api';

export function HomeNetworkCards(_props: { home: HomeResponse }) {
  return null;
}
