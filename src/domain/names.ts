const PATRONYMIC_PATTERN = /(вич|вна|ична|ьич)$/i;

/** Handles both "Anna Sokolova" and the billing systems' order, "Соколова Анна Петровна". */
export function getGivenName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  return words.length === 3 && PATRONYMIC_PATTERN.test(words[2]) ? words[1] : words[0];
}
