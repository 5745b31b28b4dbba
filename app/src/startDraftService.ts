import { SECOND_MS } from '@gareichi/core/calendar/durations';
import { onlineManager } from '@tanstack/react-query';
import { subscribeToResume } from './data/api/connectivity';
import { DraftService } from './domain/drafts/draftService';
import type { AppServices } from './presentation/context/appServices';
import type { AppStore } from './presentation/redux/store';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
/** With poor reception, requests can fail although the device never reports being offline. */
const QUEUE_RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Restores the drafts, and keeps their uploads and queued publishes running on every screen. */
export async function startDraftService(
  { api, device, sessionStore }: AppServices,
  store: AppStore,
): Promise<DraftService> {
  const draftService = new DraftService({
    store,
    api,
    device,
    getUserId: () => sessionStore.getSession()?.userId ?? null,
    isOnline: () => onlineManager.isOnline(),
    firstRetryDelayMs: FIRST_RETRY_DELAY_MS,
  });
  await draftService.startService();
  subscribeToResume(() => draftService.resumeWork());
  setInterval(() => draftService.retryQueuedDrafts(), QUEUE_RETRY_INTERVAL_MS);
  return draftService;
}
