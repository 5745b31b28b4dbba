import type { UserNotification } from '@gareichi/core/api/notificationRoutes';
import { describe, expect, it } from 'vitest';
import { createNotificationFeed } from '../../../dev/phone/notificationFeed';

function createNotification(id: string): UserNotification {
  return {
    id,
    kind: 'payout',
    title: 'Payout sent',
    body: 'Your payout is on its way.',
    target: { type: 'proceeds' },
    isRead: false,
    createdAt: '2027-01-05T00:00:00.000Z',
  };
}

/** Polls once for each list in `responses` and returns the message ids of each poll. */
async function pollMessageIds(responses: UserNotification[][]): Promise<string[][]> {
  let currentResponse: UserNotification[] = [];
  const feed = createNotificationFeed(() => Promise.resolve(currentResponse));
  const messageIds: string[][] = [];
  for (const response of responses) {
    currentResponse = response;
    const messages = await feed.fetchNewMessages();
    messageIds.push(messages.map(({ id }) => id));
  }
  return messageIds;
}

describe('createNotificationFeed', () => {
  const older = createNotification('older');
  const newer = createNotification('newer');

  it('skips notifications that exist before the first poll', async () => {
    expect(await pollMessageIds([[older]])).toEqual([[]]);
  });

  it('returns new notifications oldest first', async () => {
    expect(await pollMessageIds([[], [newer, older]])).toEqual([[], ['older', 'newer']]);
  });

  it('returns a notification once', async () => {
    expect(await pollMessageIds([[], [newer], [newer]])).toEqual([[], ['newer'], []]);
  });

  it('skips a notification that is already read', async () => {
    expect(await pollMessageIds([[], [{ ...newer, isRead: true }]])).toEqual([[], []]);
  });
});
