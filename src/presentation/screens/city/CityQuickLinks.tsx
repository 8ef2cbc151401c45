export function CityQuickLinks(_props: { isParkingEnabled: boolean }) {
  return null;
}
