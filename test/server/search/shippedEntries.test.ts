import { assembleDictionary } from '@gareichi/core/dictionary/dictionaryEntry';
import { buildDictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { findMentions } from '@gareichi/core/dictionary/findMentions';
import { termInputSchema } from '@gareichi/core/dictionary/termInput';
import { foldCharacters } from '@gareichi/core/text/foldText';
import { listShippedEntries } from '@gareichi/server/search/data/shippedEntries';
import { getEntryKey } from '@gareichi/server/search/dictionary/loadShippedDictionary';
import { expect, test } from 'vitest';

const entries = listShippedEntries();
const index = buildDictionaryIndex(assembleDictionary(1, entries));
const { makers, models, terms } = index.dictionary;

test('there are at least 300 models and 300 categorized terms', () => {
  expect(models.length).toBeGreaterThanOrEqual(300);
  expect(terms.filter(term => term.categoryId !== null).length).toBeGreaterThanOrEqual(300);
});

test("every entry passes the staff form's validation", () => {
  const invalidEntries = entries.filter(
    entry => !termInputSchema.safeParse({ ...entry, reason: 'Unchanged' }).success,
  );

  expect(invalidEntries).toEqual([]);
});

test('no entry appears twice', () => {
  const keys = entries.map(getEntryKey);

  expect(keys.filter((key, position) => keys.indexOf(key) !== position)).toEqual([]);
});

test("every model's maker is listed", () => {
  expect(models.filter(model => !makers.some(maker => maker.name === model.maker))).toEqual([]);
});

test('every spelling is recognized when it stands alone', () => {
  const unrecognized = index.spellings.filter(
    spelling =>
      !findMentions(index, foldCharacters(spelling.text))[0]?.spellings.includes(spelling),
  );

  expect(unrecognized.map(spelling => spelling.text)).toEqual([]);
});

test('no spelling of a term has a second meaning', () => {
  const ambiguous = index.spellings
    .filter(spelling => spelling.meaning.kind === 'term')
    .filter(({ text, meaning }) =>
      findMentions(index, foldCharacters(text))[0]?.spellings.some(
        other => other.meaning !== meaning,
      ),
    );

  expect(ambiguous.map(spelling => spelling.text)).toEqual([]);
});
