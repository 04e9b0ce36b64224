type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** Pairs a feature's English text with its Spanish. A missing or extra key fails the type check. */
export function defineMessages<const Messages>(messages: {
  en: Messages;
  es: NoInfer<Translation<Messages>>;
}): typeof messages {
  return messages;
}
