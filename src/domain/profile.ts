/** Returns up to two capital letters, or an empty string for a name without letters. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => /\p{L}/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
