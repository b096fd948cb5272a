/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "+3.5", "−3.5" (with a true minus sign) or "0". */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Returns "1st", "2nd", "11th", "23rd". */
export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th')}`;
}

/** Returns "1 slide" or "3 slides". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Counts and cuts by code point, as the schemas and the rules do, so an emoji is never split. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Returns "2 of 3" for the end of a subtitle, or undefined for the only page. */
export function formatPageLabel(index: number, count: number): string | undefined {
  return count > 1 ? `${index + 1} of ${count}` : undefined;
}
