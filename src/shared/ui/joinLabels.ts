/** Joins the defined parts into one accessibility label. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
