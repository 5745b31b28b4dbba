import { foldCharacters, joinCharacters } from '../text/foldText';
import type { BikeModel } from './dictionary';
import { type DictionaryIndex, listMakerNames } from './dictionaryIndex';
import { findMentions } from './findMentions';

/** Lists the models with a spelling that equals, then starts with, then contains `foldedText`. */
function matchModels(index: DictionaryIndex, foldedText: string): BikeModel[] {
  const equal: BikeModel[] = [];
  const starting: BikeModel[] = [];
  const containing: BikeModel[] = [];
  for (const spelling of index.spellings) {
    if (!('model' in spelling.meaning)) continue;
    const { model } = spelling.meaning;
    if (spelling.foldedText === foldedText) equal.push(model);
    else if (spelling.foldedText.startsWith(foldedText)) starting.push(model);
    else if (spelling.foldedText.includes(foldedText)) containing.push(model);
  }
  return [...new Set([...equal, ...starting, ...containing])];
}

/**
 * Finds models for the picker by any part of a name, nickname or code, best match first. A maker
 * at the start of `text` narrows the list ("ホンダ cb"); an empty `text` lists every model.
 */
export function findBikeModels(index: DictionaryIndex, text: string): BikeModel[] {
  const characters = foldCharacters(text);
  const mentions = findMentions(index, characters);
  const firstMention = mentions.find(mention => mention.start === 0);
  const makers = listMakerNames(firstMention?.spellings ?? []);
  const models =
    makers.length === 0
      ? matchModels(index, joinCharacters(characters))
      : matchModels(index, joinCharacters(characters.slice(firstMention?.end))).filter(model =>
          makers.includes(model.maker),
        );
  if (models.length > 0) return models;

  // Several words, such as "CB400SF NC42", are not part of any one spelling.
  const mentionedModels = mentions.flatMap(mention =>
    mention.spellings.flatMap(({ meaning }) => ('model' in meaning ? meaning.model : [])),
  );
  return [...new Set(mentionedModels)];
}
