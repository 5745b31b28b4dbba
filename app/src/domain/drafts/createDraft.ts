import type { Listing } from '@gareichi/core/api/listingRoutes';
import { shippingSchema, type Shipping } from '@gareichi/core/api/sellRoutes';
import { formatInteger } from '@gareichi/core/money/formatYen';
import { createUuid } from '../createUuid';
import {
  DEFAULT_SHIPPING,
  DRAFT_VERSION,
  hasSpecificBike,
  type Draft,
  type DraftFields,
} from './draft';

const BLANK_FIELDS: DraftFields = {
  name: '',
  categoryId: null,
  bikeMaker: '',
  bikeModel: '',
  yearFrom: '',
  yearTo: '',
  partNumber: '',
  condition: null,
  price: '',
  description: '',
  ...DEFAULT_SHIPPING,
};

export type DraftIdentity = Pick<Draft, 'id' | 'ownerId'>;
type FitmentFieldName = 'bikeMaker' | 'bikeModel' | 'yearFrom' | 'yearTo';

export function toFitmentFields(
  fitment: Pick<Listing, FitmentFieldName>,
): Pick<DraftFields, FitmentFieldName> {
  return {
    bikeMaker: fitment.bikeMaker ?? '',
    bikeModel: fitment.bikeModel ?? '',
    yearFrom: String(fitment.yearFrom ?? ''),
    yearTo: String(fitment.yearTo ?? ''),
  };
}

export function toDraftFields(listing: Listing): DraftFields {
  return {
    ...toFitmentFields(listing),
    ...shippingSchema.parse(listing),
    name: listing.name,
    categoryId: listing.categoryId,
    partNumber: listing.partNumber ?? '',
    condition: listing.condition,
    price: formatInteger(listing.price),
    description: listing.description,
  };
}

function createDraft(identity: DraftIdentity, fields: Partial<DraftFields>): Draft {
  return {
    ...identity,
    version: DRAFT_VERSION,
    listingId: null,
    isListingLive: false,
    idempotencyKey: createUuid(),
    step: 'photos',
    fields: { ...BLANK_FIELDS, ...fields },
    photos: [],
    revision: 0,
    isQueued: false,
    publishFailure: null,
    isPickerOpen: false,
    createdAt: new Date().toISOString(),
  };
}

export function createBlankDraft(identity: DraftIdentity, lastShipping: Shipping | null): Draft {
  return createDraft(identity, lastShipping ?? {});
}

/** A draft with the shipping of `fields` and, if they name a specific bike, their fitment. */
export function createSameBikeDraft(identity: DraftIdentity, fields: DraftFields): Draft {
  const { bikeMaker, bikeModel, yearFrom, yearTo } = fields;
  return createDraft(identity, {
    ...(hasSpecificBike(fields) && { bikeMaker, bikeModel, yearFrom, yearTo }),
    ...shippingSchema.parse(fields),
  });
}

/** A draft for a new listing with every field and photo of `listing`. */
export function createCopyDraft(identity: DraftIdentity, listing: Listing): Draft {
  return {
    ...createDraft(identity, toDraftFields(listing)),
    photos: listing.photos.map(({ order, ...upload }) => ({
      id: createUuid(),
      source: { url: upload.url },
      pendingRotation: null,
      upload,
    })),
  };
}

/** A draft that replaces `listing` when it is published. */
export function createEditDraft(identity: DraftIdentity, listing: Listing): Draft {
  return {
    ...createCopyDraft(identity, listing),
    listingId: listing.id,
    isListingLive: listing.status !== 'draft',
  };
}
