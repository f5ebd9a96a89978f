/** Groups `months`, 1 to 12, into runs of consecutive ones. A run may cross the new year. */
export function groupMonths(months: number[]): { first: number; last: number }[] {
  const included = new Set(months);
  if (included.size === 12) return [{ first: 1, last: 12 }];
  const getNext = (month: number) => (month % 12) + 1;
  const getPrevious = (month: number) => ((month + 10) % 12) + 1;
  return [...included]
    .sort((left, right) => left - right)
    .filter((month) => !included.has(getPrevious(month)))
    .map((first) => {
      let last = first;
      while (included.has(getNext(last))) last = getNext(last);
      return { first, last };
    });
}
