export function CallReadinessBanner() {
  return null;
}
