interface Named {
  id: string;
  displayName: string;
}

const DIGITS = 3;
const DIGITS_WHEN_EQUAL = 6;

/** It comes from the id, so it is the same on every device and tells nothing about the person. */
export function personalNumber(id: string, digits = DIGITS): string {
  return String(100_000 + (parseInt(id.slice(-8), 16) % 900_000)).slice(0, digits);
}

const folded = (name: string) => name.trim().normalize().toLowerCase();

/** A person's name in a list, with their number if someone else there has that name too. */
export function nameAmong(people: Named[], { id, displayName }: Named): string {
  const namesakes = people.filter(
    (other) => other.id !== id && folded(other.displayName) === folded(displayName),
  );
  if (namesakes.length === 0) return displayName;
  const isTaken = namesakes.some((other) => personalNumber(other.id) === personalNumber(id));
  return `${displayName} (${personalNumber(id, isTaken ? DIGITS_WHEN_EQUAL : DIGITS)})`;
}
