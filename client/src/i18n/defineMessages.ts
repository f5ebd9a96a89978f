/** Korean has no singular form, so it omits the `_one` keys. */
type KoreanMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : KoreanMessages<English[Key]>;
};

/** Makes a missing or surplus Korean message a type error. */
export function defineMessages<English>(messages: {
  en: English;
  ko: NoInfer<KoreanMessages<English>>;
}): typeof messages {
  return messages;
}
