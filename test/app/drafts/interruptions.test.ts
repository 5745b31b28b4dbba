import { once } from 'node:events';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../../../dev/server/memberClients';
import { createSolidImage } from '../../support/listings';
import { createMember } from '../../support/members';
import { startSuiteServer } from '../../support/startSuiteServer';
import { createValidFields, findDraftListings } from './support/draftFixtures';
import { SimulatedPhone, type RequestFault } from './support/simulatedPhone';

const INTERRUPTION_KINDS = [
  'kill',
  'offline',
  'internal_error',
  'lost_reply',
  'unauthenticated',
] as const;
type InterruptionKind = (typeof INTERRUPTION_KINDS)[number];

interface Interruption {
  kind: InterruptionKind;
  /** The number of device and network operations since the previous interruption. */
  operationCount: number;
  /** How many requests in a row fail. Four use up every retry. */
  requestCount: number;
}

const server = await startSuiteServer();
// A trader's hourly upload limit covers every run.
const seller = await createMember(server, { traderStatus: 'approved' });
const jpegs = await Promise.all(
  ['red', 'green', 'blue'].map(color => createSolidImage(8, 8, color).jpeg().toBuffer()),
);
const referencePhotos = await Promise.all(jpegs.map(jpeg => uploadPhoto(seller, jpeg)));

/** Returns a list that gains the kind of each interruption as it takes effect. */
function scheduleInterruptions(
  phone: SimulatedPhone,
  interruptions: Interruption[],
): InterruptionKind[] {
  const pendingInterruptions = [...interruptions];
  const pendingFaults: RequestFault[] = [];
  const appliedKinds: InterruptionKind[] = [];
  let operationCount = 0;

  phone.getRequestFault = request => {
    const fault = request.startsWith('GET') ? undefined : pendingFaults.shift();
    appliedKinds.push(...(fault ? [fault] : []));
    return fault;
  };
  phone.onOperation = () => {
    const [interruption] = pendingInterruptions;
    operationCount += 1;
    if (interruption?.operationCount !== operationCount) {
      return;
    }
    pendingInterruptions.shift();
    operationCount = 0;
    if (interruption.kind === 'kill') {
      appliedKinds.push('kill');
      phone.killApp();
    } else if (interruption.kind === 'offline') {
      appliedKinds.push('offline');
      phone.goOffline();
    } else {
      pendingFaults.push(
        ...new Array<RequestFault>(interruption.requestCount).fill(interruption.kind),
      );
    }
  };
  return appliedKinds;
}

/** Repeats `action` only if the app is killed before it completes, so lost work is never redone. */
async function completeAction(phone: SimulatedPhone, action: () => unknown): Promise<void> {
  do {
    const startup = phone.killSignal.aborted ? phone.restartApp() : Promise.resolve();
    const { killSignal, service } = phone;
    if (!killSignal.aborted) {
      const attempt = startup.then(action).then(() => service.saveChanges());
      await Promise.race([attempt, once(killSignal, 'abort')]);
    }
  } while (phone.killSignal.aborted);
}

/** Lists an item, and corrects its name if that is still possible. Returns the final name. */
async function listItem(
  phone: SimulatedPhone,
  photoCount: number,
  waitsAfterPublish: boolean,
): Promise<string> {
  const { draftId } = phone;
  let confirmedName = '';
  function publishWithName(name: string): void {
    if (phone.draft) {
      confirmedName = name;
      phone.editDraft({ type: 'setFields', fields: { name } });
      phone.service.queuePublish(draftId);
    }
  }

  for (const [index, jpeg] of jpegs.slice(0, photoCount).entries()) {
    await completeAction(phone, async () => {
      await phone.service.addBlankDraft({ id: draftId, ownerId: seller.id });
      if (phone.draft?.photos.length === index) {
        await phone.addPhotos([jpeg]);
      }
    });
  }
  await completeAction(phone, () =>
    phone.editDraft({ type: 'setFields', fields: createValidFields(draftId) }),
  );
  await completeAction(phone, () => phone.waitUntilIdle());
  await completeAction(phone, () => publishWithName('First name'));
  if (waitsAfterPublish) {
    await completeAction(phone, () => phone.waitUntilIdle());
  }
  await completeAction(phone, () => publishWithName('Corrected name'));

  do {
    await completeAction(phone, async () => {
      await phone.signIn(seller);
      phone.goOnline();
      await phone.waitUntilIdle();
    });
  } while (phone.draft?.isQueued);
  return confirmedName;
}

test('200 randomly interrupted flows each publish one listing with every photo', async () => {
  const appliedKinds = new Set<InterruptionKind>();
  const scenarioArbitrary = fc.record({
    photoCount: fc.integer({ min: 1, max: jpegs.length }),
    waitsAfterPublish: fc.boolean(),
    interruptions: fc.array(
      fc.record({
        kind: fc.constantFrom(...INTERRUPTION_KINDS),
        operationCount: fc.integer({ min: 1, max: 24 }),
        requestCount: fc.constantFrom(1, 4),
      }),
      { minLength: 2, maxLength: 8 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ photoCount, waitsAfterPublish, interruptions }) => {
        const phone = new SimulatedPhone(server.url);
        await phone.signIn(seller);
        await phone.restartApp();
        const kinds = scheduleInterruptions(phone, interruptions);

        const name = await listItem(phone, photoCount, waitsAfterPublish);

        const photos = referencePhotos.slice(0, photoCount).map(({ thumbhash }) => ({ thumbhash }));
        expect(await findDraftListings(server, phone.draftId)).toMatchObject([{ name, photos }]);
        expect(phone.draft).toBeUndefined();
        expect([...phone.device.durableFiles.keys()]).toEqual([]);
        expect(phone.device.recordedErrors).toEqual([]);
        kinds.forEach(kind => appliedKinds.add(kind));
      },
    ),
    { seed: 20270108, numRuns: 200, endOnFailure: true },
  );
  expect(appliedKinds).toEqual(new Set(INTERRUPTION_KINDS));
}, 180_000);
