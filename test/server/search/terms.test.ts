import { searchRoutes, type StaffTerm } from '@gareichi/core/api/searchRoutes';
import type { DictionaryEntry } from '@gareichi/core/dictionary/dictionaryEntry';
import { getOnlyRow } from '@gareichi/server/database/rows';
import { listShippedEntries } from '@gareichi/server/search/data/shippedEntries';
import { loadShippedDictionary } from '@gareichi/server/search/dictionary/loadShippedDictionary';
import { beforeEach, describe, expect, test } from 'vitest';
import { createClient, createMember } from '../../support/members';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';
import { publishListings, removeAllListings, searchNames } from './searchSupport';

const server = await startSuiteServer();
const { context } = server;
const staff = await createMember(server, { isStaff: true });
const seller = await createMember(server);
const guest = createClient(server);
const reason = 'Requested by a buyer';
beforeEach(() => removeAllListings(server));

function createTerm(canonical: string, ...synonyms: string[]): Promise<StaffTerm> {
  return staff.call(searchRoutes.createTerm, { body: { canonical, synonyms, reason } });
}

async function findTerms(canonical: string): Promise<StaffTerm[]> {
  const page = await staff.call(searchRoutes.listTerms, { query: { q: canonical } });
  return page.items.filter(term => term.canonical === canonical);
}

async function getVersion(): Promise<number> {
  return (await guest.call(searchRoutes.getDictionaryVersion, {})).version;
}

function replaceShippedSynonyms(canonical: string, synonyms: string[]): DictionaryEntry[] {
  return listShippedEntries().map(entry =>
    entry.canonical === canonical ? { ...entry, synonyms } : entry,
  );
}

describe('a change by staff', () => {
  test('applies a new term to an existing listing', async () => {
    await publishListings(server, seller, ['竹やり仕様']);

    await createTerm('竹やり', 'bamboo spear');

    expect(await searchNames(guest, { q: 'bamboo spear' })).toEqual(['竹やり仕様']);
  });

  test("applies a model's new nickname to an existing listing", async () => {
    await publishListings(server, seller, ['ゼッケー タンク']);
    const model = getOnlyRow(await findTerms('Z900RS'));

    await staff.call(searchRoutes.updateTerm, {
      params: { id: model.id },
      body: { ...model, synonyms: ['ゼッケー'], reason },
    });

    expect(await searchNames(guest, { q: 'Z900RS' })).toEqual(['ゼッケー タンク']);
  });

  test('stops expanding a deleted term', async () => {
    const { id } = await createTerm('ロケカウ', 'ブチアゲ');
    await publishListings(server, seller, ['ロケカウ', 'ブチアゲ']);

    await staff.call(searchRoutes.deleteTerm, { params: { id }, body: { reason } });

    expect(await searchNames(guest, { q: 'ロケカウ' })).toEqual(['ロケカウ']);
  });

  test('reaches the downloadable dictionary under a new version', async () => {
    const previousVersion = await getVersion();
    await createTerm('ヤッコカウル');

    const dictionary = await guest.call(searchRoutes.getDictionary, {});

    expect(dictionary.version).toBeGreaterThan(previousVersion);
    expect(dictionary.terms.at(-1)).toMatchObject({ canonical: 'ヤッコカウル' });
  });

  test('is logged with who and why', async () => {
    const { id } = await createTerm('ラッパ');

    expect(await listStaffActions(server, id)).toMatchObject([
      { staffId: staff.id, action: 'create_term', reason },
    ]);
  });

  test('is refused for a name that exists in another width', async () => {
    await expect(createTerm('ﾏﾌﾗｰ')).rejects.toMatchObject({ code: 'term_exists' });
  });

  test('is refused for a synonym without a letter or digit', async () => {
    await expect(createTerm('星', '★')).rejects.toMatchObject({
      fields: { 'synonyms.0': 'Include a letter or a digit' },
    });
  });
});

test('a member cannot add a term', async () => {
  await expect(
    seller.call(searchRoutes.createTerm, { body: { canonical: '旗棒', synonyms: [], reason } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

describe('loading the shipped dictionary', () => {
  beforeEach(() => loadShippedDictionary(context, listShippedEntries()));

  test('changes nothing on a restart', async () => {
    const previousVersion = await getVersion();

    await loadShippedDictionary(context, listShippedEntries());

    expect(await getVersion()).toBe(previousVersion);
  });

  test('applies an upgrade once when two servers start together', async () => {
    const entries = listShippedEntries().map(entry =>
      entry.canonical === 'ノギス' ? { ...entry, canonical: 'デジタルノギス' } : entry,
    );

    await Promise.all([
      loadShippedDictionary(context, entries),
      loadShippedDictionary(context, entries),
    ]);

    expect(await findTerms('デジタルノギス')).toHaveLength(1);
    expect(await findTerms('ノギス')).toHaveLength(0);
  });

  test('reindexes existing listings after an upgrade', async () => {
    await publishListings(server, seller, ['膨張室', ...Array<string>(150).fill('ミラー')]);

    await loadShippedDictionary(context, replaceShippedSynonyms('チャンバー', ['膨張室']));
    await context.jobQueue.drainJobs();

    expect(await searchNames(guest, { q: 'チャンバー' })).toEqual(['膨張室']);
  });

  test("keeps staff's edit through an upgrade", async () => {
    const term = getOnlyRow(await findTerms('バッフル'));
    await staff.call(searchRoutes.updateTerm, {
      params: { id: term.id },
      body: { ...term, synonyms: ['edited'], reason },
    });

    await loadShippedDictionary(context, replaceShippedSynonyms('バッフル', ['upgraded']));

    expect(await findTerms('バッフル')).toMatchObject([{ synonyms: ['edited'] }]);
  });

  test("keeps staff's deletion through an upgrade", async () => {
    const { id } = getOnlyRow(await findTerms('ファンネル'));
    await staff.call(searchRoutes.deleteTerm, { params: { id }, body: { reason } });

    await loadShippedDictionary(context, replaceShippedSynonyms('ファンネル', ['upgraded']));

    expect(await findTerms('ファンネル')).toEqual([]);
  });
});
