import type { Language, LocalizedText } from './language';

/** Returns the keys of a non-empty label table, typed as zod and Drizzle enums require. */
export function getOptionIds<Id extends string>(labels: Record<Id, unknown>): [Id, ...Id[]] {
  return Object.keys(labels) as [Id, ...Id[]];
}

/** Converts a label table to the options of a picker. */
export function toOptions<Id extends string>(
  labels: Record<Id, LocalizedText>,
  language: Language,
): { value: Id; label: string }[] {
  return getOptionIds(labels).map(value => ({ value, label: labels[value][language] }));
}
