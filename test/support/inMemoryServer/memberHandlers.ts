import { randomUUID } from 'node:crypto';
import {
  assertDeletable,
  getDeletionStatus,
  type DeletionStatus,
} from '@gareichi/core/accounts/deletionRules';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { OPEN_ORDER_STATUSES } from '@gareichi/core/orders/orderOptions';
import { IN_FLIGHT_PAYOUT_STATUSES } from '@gareichi/core/payouts/payoutOptions';
import { lookUpPostalCode } from '@gareichi/server/accounts/postalCodes';
import { getById, implementMemoryRoute, removeById, toPage } from './memoryRoute';
import { getBalance } from './proceedsHandlers';
import type { MemoryState, MemoryUser } from './state';

function readDeletionStatus({ orders }: MemoryState, user: MemoryUser): DeletionStatus {
  const ownOrders = orders.filter(order => order.buyer === user || order.seller === user);
  const refunds = orders.filter(order => order.buyer === user).flatMap(order => order.refunds);
  const payouts = user.ledger.flatMap(entry => (entry.kind === 'payout' ? entry.payout : []));
  return getDeletionStatus({
    isStaff: false,
    openOrderCount: ownOrders.filter(order => OPEN_ORDER_STATUSES.includes(order.status)).length,
    unsettledRefundCount: refunds.filter(refund => refund.status !== 'done').length,
    unsettledPayoutCount: payouts.filter(payout =>
      IN_FLIGHT_PAYOUT_STATUSES.includes(payout.status),
    ).length,
    balance: getBalance(user),
  });
}

/** The routes on data that only its owner sees. */
export const memberHandlers = [
  implementMemoryRoute(profileRoutes.getMe, ({ caller }) => caller),
  implementMemoryRoute(profileRoutes.updateMe, ({ caller, body }, state) => {
    const { avatarMediaId, ...changes } = body;
    if (avatarMediaId !== undefined) {
      caller.avatarUrl =
        avatarMediaId && getById(state.photos, avatarMediaId, 'photo_not_found').url;
    }
    return Object.assign(caller, changes);
  }),
  implementMemoryRoute(profileRoutes.getDeletionStatus, ({ caller }, state) =>
    readDeletionStatus(state, caller),
  ),
  implementMemoryRoute(profileRoutes.deleteAccount, ({ caller, query }, state) => {
    assertDeletable(readDeletionStatus(state, caller), query.forfeitedBalance);
    removeById(state.users, caller.id);
    state.sessions = state.sessions.filter(session => session.user !== caller);
    state.listings = state.listings.filter(listing => listing.seller !== caller);
    return {};
  }),

  implementMemoryRoute(addressRoutes.listAddresses, ({ caller, query }) =>
    toPage(caller.addresses, query),
  ),
  implementMemoryRoute(addressRoutes.createAddress, ({ caller, body }) => {
    const address = { ...body, id: randomUUID() };
    caller.addresses.unshift(address);
    return address;
  }),
  implementMemoryRoute(addressRoutes.updateAddress, ({ caller, params, body }) =>
    Object.assign(getById(caller.addresses, params.id), body),
  ),
  implementMemoryRoute(addressRoutes.deleteAddress, ({ caller, params }) => {
    removeById(caller.addresses, params.id);
    return {};
  }),
  implementMemoryRoute(addressRoutes.lookUpPostalCode, ({ params }) =>
    lookUpPostalCode(params.postalCode),
  ),

  implementMemoryRoute(blockRoutes.listBlockedMembers, ({ caller, query }) =>
    toPage([...caller.blockedUsers].reverse(), query),
  ),
  implementMemoryRoute(blockRoutes.blockMember, ({ caller, params }, state) => {
    caller.blockedUsers.add(getById(state.users, params.id));
    return {};
  }),
  implementMemoryRoute(blockRoutes.unblockMember, ({ caller, params }, state) => {
    caller.blockedUsers.delete(getById(state.users, params.id));
    return {};
  }),

  implementMemoryRoute(searchRoutes.listSavedSearches, ({ caller, query }) =>
    toPage(caller.savedSearches, query),
  ),
  implementMemoryRoute(searchRoutes.createSavedSearch, ({ caller, body }, { now }) => {
    const savedSearch = { ...body, id: randomUUID(), createdAt: now };
    caller.savedSearches.unshift(savedSearch);
    return savedSearch;
  }),
  implementMemoryRoute(searchRoutes.getSavedSearch, ({ caller, params }) =>
    getById(caller.savedSearches, params.id),
  ),
  implementMemoryRoute(searchRoutes.updateSavedSearch, ({ caller, params, body }) =>
    Object.assign(getById(caller.savedSearches, params.id), body),
  ),
  implementMemoryRoute(searchRoutes.deleteSavedSearch, ({ caller, params }) => {
    removeById(caller.savedSearches, params.id);
    return {};
  }),

  implementMemoryRoute(notificationRoutes.listNotifications, ({ caller, query }) =>
    toPage(caller.notifications, query),
  ),
  implementMemoryRoute(notificationRoutes.getUnreadCount, ({ caller }) => ({
    unreadCount: caller.notifications.filter(notification => !notification.isRead).length,
  })),
  implementMemoryRoute(notificationRoutes.markRead, ({ caller, params }) => {
    getById(caller.notifications, params.id).isRead = true;
    return {};
  }),
  implementMemoryRoute(notificationRoutes.markAllRead, ({ caller }) => {
    for (const notification of caller.notifications) {
      notification.isRead = true;
    }
    return {};
  }),
];
