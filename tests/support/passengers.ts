export const CHILD = { name: 'Ada', isChild: true, needsChildSeat: true };
export const ADULT = { name: 'Grandma Rose', isChild: false, needsChildSeat: false };

/** Returns `count` different 4-digit codes, none of which is `code`. */
export function listWrongCodes(code, count) {
  return Array.from({ length: count }, (_, index) =>
    String((Number(code) + index + 1) % 10_000).padStart(4, '0'),
  );
}
