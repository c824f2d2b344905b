/** Readies a user's text for a Lingui message, which would otherwise turn `\x41` into `A`. */
export function asTyped(text: string): string {
  return text.replaceAll('\\', '\\x5C');
}
