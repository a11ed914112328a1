// The part of a free-text address that fits on a card.

// "14", "14b", "12-14", "Flat 2", "Apt. 4B", "#3": parts that do not identify a street.
const UNIT_OR_NUMBER =
  /^((flat|apartment|apt|unit|suite|room|floor|no)\b\.?\s*\S+|#?\d[\d/-]*[a-z]?)$/i;

/** The address up to and including its street: "Flat 2, 14 Linden Road" without ", Ashford". */
export function getShortAddress(address: string): string {
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
  const streetIndex = parts.findIndex((part) => !UNIT_OR_NUMBER.test(part));
  return (streetIndex === -1 ? parts : parts.slice(0, streetIndex + 1)).join(', ');
}
