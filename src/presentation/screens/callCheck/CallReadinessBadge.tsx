export function CallReadinessBadge() {
  return null;
}
