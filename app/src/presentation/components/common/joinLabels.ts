/** Builds a control's accessible name. Pass its visible texts in order, as voice control expects. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(' ');
}
