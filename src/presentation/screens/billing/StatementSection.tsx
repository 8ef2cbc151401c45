export function StatementSection() {
  return null;
}
