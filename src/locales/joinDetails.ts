/** Joins the `details` that are present into one line, as in "Website · Northwind". */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
