type RussianPluralKey<Key> = Key extends `${infer Base}_other` ? `${Base}_few` | `${Base}_many` : never;

/** The keys of the English `Source`, plus the two extra plural forms that Russian needs. */
export type Russian<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Russian<Source[Key]>;
} & Record<RussianPluralKey<keyof Source>, string>;

/** Declares one topic's texts, so that a missing or extra Russian key is a type error. */
export function defineTexts<Source>(en: Source, ru: Russian<NoInfer<Source>>) {
  return { en, ru };
}
