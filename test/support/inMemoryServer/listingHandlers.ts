import { randomUUID } from 'node:crypto';
import { bannerRoutes } from '@gareichi/core/api/bannerRoutes';
import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { listingRoutes, type listingSchema } from '@gareichi/core/api/listingRoutes';
import { mediaRoutes } from '@gareichi/core/api/mediaRoutes';
import type { Page, PageQuery } from '@gareichi/core/api/pagination';
import { reportRoutes } from '@gareichi/core/api/reportRoutes';
import { sellerRoutes } from '@gareichi/core/api/sellerRoutes';
import { sellRoutes } from '@gareichi/core/api/sellRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { isListingEditable, PUBLIC_LISTING_STATUSES } from '@gareichi/core/listings/listingRules';
import type { z } from 'zod';
import { getById, implementMemoryRoute, removeById, toPage } from './memoryRoute';
import type { MemoryListing, MemoryState, MemoryUser } from './state';

type ListingResponse = z.input<typeof listingSchema>;

export function getListing(state: MemoryState, listingId: string): MemoryListing {
  return getById(state.listings, listingId, 'listing_not_found');
}

function getEditableListing(
  state: MemoryState,
  listingId: string,
  caller: MemoryUser,
): MemoryListing {
  const listing = getListing(state, listingId);
  if (listing.seller !== caller) {
    throw new RequestError('forbidden');
  }
  if (!isListingEditable(listing.status)) {
    throw new RequestError('listing_locked');
  }
  return listing;
}

export function toListing(
  state: MemoryState,
  listing: MemoryListing,
  viewer?: MemoryUser,
): ListingResponse {
  const photos = listing.photoIds.map((id, order) => ({
    ...getById(state.photos, id, 'photo_not_found'),
    order,
  }));
  return {
    ...listing,
    sellerId: listing.seller.id,
    photos,
    coverPhoto: photos[0] ?? null,
    likeCount: listing.likedBy.size,
    isLiked: viewer !== undefined && listing.likedBy.has(viewer),
  };
}

export function toListingPage(
  state: MemoryState,
  listings: MemoryListing[],
  query: PageQuery,
): Page<ListingResponse> {
  return toPage(
    listings.map(listing => toListing(state, listing)),
    query,
  );
}

export function listPublicListings(state: MemoryState): MemoryListing[] {
  return state.listings.filter(listing => PUBLIC_LISTING_STATUSES.includes(listing.status));
}

export const listingHandlers = [
  implementMemoryRoute(mediaRoutes.uploadPhoto, (_request, state) => {
    const id = randomUUID();
    const photo = { id, url: `/media/${id}`, thumbnailUrl: `/media/${id}`, thumbhash: '' };
    state.photos.unshift(photo);
    return photo;
  }),

  implementMemoryRoute(listingRoutes.createListing, ({ caller, body }, state) => {
    const listing: MemoryListing = {
      ...body,
      id: randomUUID(),
      seller: caller,
      likedBy: new Set(),
      comments: [],
      createdAt: state.now,
      updatedAt: state.now,
    };
    const response = toListing(state, listing);
    state.listings.unshift(listing);
    return response;
  }),
  implementMemoryRoute(listingRoutes.getListing, ({ caller, params }, state) => {
    const listing = getListing(state, params.id);
    if (listing.seller !== caller && !PUBLIC_LISTING_STATUSES.includes(listing.status)) {
      throw new RequestError('listing_not_found');
    }
    return toListing(state, listing, caller);
  }),
  implementMemoryRoute(listingRoutes.updateListing, ({ caller, params, body }, state) => {
    const listing = getEditableListing(state, params.id, caller);
    return toListing(state, Object.assign(listing, body, { updatedAt: state.now }), caller);
  }),
  implementMemoryRoute(listingRoutes.deleteListing, ({ caller, params }, state) => {
    removeById(state.listings, getEditableListing(state, params.id, caller).id);
    return {};
  }),
  implementMemoryRoute(sellRoutes.getLastShipping, ({ caller }, state) => ({
    shipping: state.listings.find(listing => listing.seller === caller) ?? null,
  })),

  implementMemoryRoute(sellerRoutes.getSeller, ({ caller, params }, state) => {
    const seller = getById(state.users, params.id);
    const listings = state.listings.filter(listing => listing.seller === seller);
    return {
      ...seller,
      onSaleCount: listings.filter(listing => listing.status === 'on_sale').length,
      isBlocked: caller?.blockedUsers.has(seller) ?? false,
    };
  }),
  implementMemoryRoute(sellerRoutes.listSellerListings, ({ params, query }, state) => {
    const listings = listPublicListings(state).filter(listing => listing.seller.id === params.id);
    return toListingPage(state, listings, query);
  }),
  implementMemoryRoute(sellerRoutes.listOwnListings, ({ caller, query }, state) => {
    const listings = state.listings.filter(({ seller, status }) => {
      const filterStatus = status === 'reserved' ? 'sold' : status;
      return seller === caller && (query.status === undefined || query.status === filterStatus);
    });
    return toListingPage(state, listings, query);
  }),

  implementMemoryRoute(likeRoutes.likeListing, ({ caller, params }, state) => {
    const listing = getListing(state, params.id);
    listing.likedBy.add(caller);
    return toListing(state, listing, caller);
  }),
  implementMemoryRoute(likeRoutes.unlikeListing, ({ caller, params }, state) => {
    const listing = getListing(state, params.id);
    listing.likedBy.delete(caller);
    return toListing(state, listing, caller);
  }),
  implementMemoryRoute(likeRoutes.listLikedListings, ({ caller, query }, state) => {
    const listings = listPublicListings(state).filter(listing => listing.likedBy.has(caller));
    return toListingPage(state, listings, query);
  }),

  implementMemoryRoute(commentRoutes.listComments, ({ params, query }, state) =>
    toPage(getListing(state, params.id).comments, query),
  ),
  implementMemoryRoute(commentRoutes.createComment, ({ caller, params, body }, state) => {
    const author = { userId: caller.id, author: caller };
    const comment = {
      ...body,
      ...author,
      id: randomUUID(),
      listingId: params.id,
      createdAt: state.now,
    };
    getListing(state, params.id).comments.unshift(comment);
    return comment;
  }),
  implementMemoryRoute(commentRoutes.deleteComment, ({ params }, state) => {
    const allComments = state.listings.flatMap(listing => listing.comments);
    removeById(getListing(state, getById(allComments, params.id).listingId).comments, params.id);
    return {};
  }),

  implementMemoryRoute(reportRoutes.createReport, ({ body }, state) => {
    state.reports.unshift(body);
    return {};
  }),
  implementMemoryRoute(bannerRoutes.listActiveBanners, ({ query }, state) =>
    toPage(state.banners, query),
  ),
];
