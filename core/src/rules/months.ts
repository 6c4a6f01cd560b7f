export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const monthAfter = (month: number) => (month % 12) + 1;
const monthBefore = (month: number) => ((month + 10) % 12) + 1;

/** An animal whose months nobody has given is not ruled out. */
export const mayBeHereIn = (months: number[], month: number) =>
  months.length === 0 || months.includes(month);

/** The first and last month of each stay, which may cross the new year. A whole year has none. */
export function staysOf(months: number[]): { first: number; last: number }[] {
  const isHere = (month: number) => months.includes(month);
  return MONTHS.filter((month) => isHere(month) && !isHere(monthBefore(month))).map((first) => {
    let last = first;
    while (isHere(monthAfter(last))) last = monthAfter(last);
    return { first, last };
  });
}
