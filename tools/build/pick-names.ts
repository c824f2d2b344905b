/** The names that a command was given, or all that it knows if it was given none. */
export function pickNames(known: string[], given: string[]): string[] {
  const unknown = given.find((name) => !known.includes(name));
  if (unknown !== undefined) throw new Error(`"${unknown}" is not one of: ${known.join(', ')}.`);
  return given.length > 0 ? given : known;
}
