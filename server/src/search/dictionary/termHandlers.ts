import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import type { DictionaryEntry } from '@gareichi/core/dictionary/dictionaryEntry';
import { RequestError } from '@gareichi/core/errors/requestError';
import { foldText } from '@gareichi/core/text/foldText';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { QueryRunner, Transaction } from '../../database/connection';
import { fetchPage } from '../../database/pagination';
import { getOnlyRow } from '../../database/rows';
import { implementRoute } from '../../http/implementRoute';
import { logStaffAction, type StaffAction } from '../../staff/logStaffAction';
import { matchKeywords } from '../matching/matchKeywords';
import { matchAny } from '../matching/tokenQuery';
import { type TermRow, terms } from '../tables';
import { getDictionaryIndex, lockDictionaryForUpdate } from './currentDictionary';
import { getEntryKey } from './loadShippedDictionary';
import { publishDictionaryVersion, reindexMatchingListings } from './reindexListings';

function listSpellings(entry: DictionaryEntry): string[] {
  const { canonical, japaneseName, synonyms, modelCodes } = entry;
  return [canonical, japaneseName ?? canonical, ...synonyms, ...modelCodes.map(({ code }) => code)];
}

function selectTerms(db: QueryRunner): Promise<TermRow[]> {
  return db.select().from(terms).where(not(terms.isDeleted));
}

async function updateTerm(
  tx: Transaction,
  termId: string,
  changes: Partial<DictionaryEntry & Pick<TermRow, 'isDeleted'>>,
): Promise<TermRow> {
  const [row] = await tx
    .update(terms)
    .set({ ...changes, isEdited: true })
    .where(and(eq(terms.id, termId), not(terms.isDeleted)))
    .returning();
  if (!row) {
    throw new RequestError('not_found');
  }
  return row;
}

/** Runs `writeTerm`, logs it, and applies the change to the existing listings. */
async function changeDictionary(
  context: ServerContext,
  staffAction: Omit<StaffAction, 'targetId'>,
  writeTerm: (tx: Transaction) => Promise<TermRow>,
): Promise<TermRow> {
  const { term, affectedListings } = await context.db.transaction(async tx => {
    await lockDictionaryForUpdate(tx);
    const previousIndex = await getDictionaryIndex(tx);
    const previousRows = await selectTerms(tx);
    const term = await writeTerm(tx);
    const key = getEntryKey(term);
    if (previousRows.some(row => row.id !== term.id && getEntryKey(row) === key)) {
      throw new RequestError('term_exists');
    }
    await logStaffAction(context, tx, { ...staffAction, targetId: term.id });
    await publishDictionaryVersion(context, tx);

    // The documents still hold the tokens of the previous dictionary.
    const spellings = [term, ...previousRows.filter(row => row.id === term.id)].flatMap(
      listSpellings,
    );
    const queries = spellings.map(spelling => matchKeywords(previousIndex, spelling));
    return { term, affectedListings: matchAny(queries) };
  });
  await reindexMatchingListings(context, affectedListings);
  return term;
}

export const termHandlers = [
  implementRoute(searchRoutes.listTerms, async ({ query }, { db }) => {
    const foldedText = foldText(query.q);
    const matchingIds = (await selectTerms(db))
      .filter(row => !query.kind || row.kind === query.kind)
      .filter(row => listSpellings(row).some(spelling => foldText(spelling).includes(foldedText)))
      .map(row => row.id);
    return fetchPage(db.select().from(terms), {
      where: inArray(terms.id, matchingIds),
      sequenceColumn: terms.sequence,
      page: query,
    });
  }),

  implementRoute(searchRoutes.createTerm, ({ caller, body: { reason, ...entry } }, context) =>
    changeDictionary(context, { staffId: caller.id, action: 'create_term', reason }, async tx =>
      getOnlyRow(await tx.insert(terms).values(entry).returning()),
    ),
  ),

  implementRoute(
    searchRoutes.updateTerm,
    ({ caller, params, body: { reason, ...entry } }, context) =>
      changeDictionary(context, { staffId: caller.id, action: 'update_term', reason }, tx =>
        updateTerm(tx, params.id, entry),
      ),
  ),

  implementRoute(searchRoutes.deleteTerm, async ({ caller, params, body: { reason } }, context) => {
    await changeDictionary(context, { staffId: caller.id, action: 'delete_term', reason }, tx =>
      updateTerm(tx, params.id, { isDeleted: true }),
    );
    return {};
  }),
];
