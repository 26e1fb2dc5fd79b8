/** The user's words for an error. Both texts may interpolate `AppError.parameters`. */
export interface ErrorText {
  /** What went wrong, naming the file, field or line. */
  title: string;
  /** The cause and the next step. */
  body: string;
}

export type ErrorTexts<Code extends string> = Record<Code, ErrorText>;

/** Every English key, plus the Russian plural forms `_few` and `_many` wherever it has `_one`. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
} & {
  [Key in keyof Messages as Key extends `${infer Stem}_one`
    ? `${Stem}_few` | `${Stem}_many`
    : never]: string;
};
