import type { Language } from '../constants/languages';

/** The keys of `English` without the `_one` plural forms, which the other three languages lack. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

type Messages<English> = { en: English } & Record<Exclude<Language, 'en'>, Translation<NoInfer<English>>>;

/** Declares one section of messages. A missing or extra key in any language is a type error. */
export function defineMessages<English>(messages: Messages<English>): Messages<English> {
  return messages;
}
