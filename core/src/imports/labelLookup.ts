import { foldText } from '../text/foldText';

// Spares folding a description that is under the wrong header.
const MAX_LABEL_LENGTH = 60;

/** Returns a function that finds an id by itself or a label, ignoring width, case and punctuation. */
export function createLabelLookup<Id extends string>(
  ids: readonly Id[],
  listLabels: (id: Id) => string[],
): (text: string) => Id | undefined {
  const idsByFoldedLabel = new Map(
    ids.flatMap(id => [id, ...listLabels(id)].map(label => [foldText(label), id] as const)),
  );
  return text =>
    text.length <= MAX_LABEL_LENGTH ? idsByFoldedLabel.get(foldText(text)) : undefined;
}
