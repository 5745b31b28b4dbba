import type { Address } from '@gareichi/core/api/addressRoutes';
import type { MaskedBankAccount } from '@gareichi/core/api/bankRoutes';
import type { Banner } from '@gareichi/core/api/bannerRoutes';
import type { Photo } from '@gareichi/core/api/mediaRoutes';
import type { UserNotification } from '@gareichi/core/api/notificationRoutes';
import type { messageSchema, orderSchema } from '@gareichi/core/api/orderSchemas';
import type { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import type { ListingComment } from '@gareichi/core/api/commentRoutes';
import type { Rating } from '@gareichi/core/api/ratingRoutes';
import type { ReportTarget } from '@gareichi/core/api/reportRoutes';
import type { SavedSearch } from '@gareichi/core/api/searchRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import type { ListingInput } from '@gareichi/core/listings/listingInput';
import type { ListingStatus } from '@gareichi/core/listings/listingOptions';
import type { OrderState } from '@gareichi/core/orders/orderTransitions';
import type { z } from 'zod';

/** A response as a handler supplies it, with `createdAt` still a `Date`. */
type Stored<Response> = Omit<Response, 'createdAt'> & { createdAt: Date };

export interface MemoryUser extends Stored<CurrentUser> {
  password: string | null;
  addresses: Address[];
  blockedUsers: Set<MemoryUser>;
  savedSearches: Stored<SavedSearch>[];
  notifications: Stored<UserNotification>[];
  bankAccount: MaskedBankAccount | null;
  ledger: z.input<typeof proceedsRoutes.listHistory.response>['items'];
  ratings: Stored<Rating>[];
}

export interface MemorySession {
  id: string;
  user: MemoryUser;
  generation: number;
}

export interface MemoryListing extends Omit<ListingInput, 'status'> {
  id: string;
  status: ListingStatus;
  seller: MemoryUser;
  likedBy: Set<MemoryUser>;
  comments: Stored<ListingComment>[];
  createdAt: Date;
  updatedAt: Date;
}

export type MemoryOrder = Omit<
  z.input<typeof orderSchema>,
  'role' | 'actions' | 'nextDeadline' | 'messageCount'
> &
  OrderState & {
    buyer: MemoryUser;
    seller: MemoryUser;
    listing: MemoryListing;
    messages: z.input<typeof messageSchema>[];
  };

/** Everything that the in-memory server knows. Lists are newest first. Tests may edit any of it. */
export class MemoryState {
  /** The fixed clock, on which tokens expire too. It starts on a Tuesday. */
  now = new Date('2027-06-08T10:00:00+09:00');
  users: MemoryUser[] = [];
  sessions: MemorySession[] = [];
  listings: MemoryListing[] = [];
  orders: MemoryOrder[] = [];
  banners: Banner[] = [];
  reports: ReportTarget[] = [];
  photos: Photo[] = [];
  paymentCaps = { store: 299_999, atm: 999_999 };
  readonly codeByDestination = new Map<string, string>();
}
