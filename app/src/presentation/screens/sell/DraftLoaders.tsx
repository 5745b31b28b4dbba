import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createCopyDraft,
  createEditDraft,
  type DraftIdentity,
} from '../../../domain/drafts/createDraft';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDraftService } from '../../hooks/useDraftService';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../redux/hooks';

const DRAFT_FACTORIES = { edit: createEditDraft, copy: createCopyDraft };

interface ListingDraftLoaderProps extends DraftIdentity {
  listingId: string;
  mode: keyof typeof DRAFT_FACTORIES;
}

export function BlankDraftLoader({ id, ownerId }: DraftIdentity): ReactElement {
  const { t } = useTranslation('sell');
  const draftService = useDraftService();
  useEffect(() => {
    void draftService.addBlankDraft({ id, ownerId });
  }, [draftService, id, ownerId]);

  return <Screen title={t('title')} backButton="close" />;
}

function findRefusalCode(
  listing: Listing,
  { ownerId, mode }: ListingDraftLoaderProps,
): 'forbidden' | 'listing_locked' | null {
  if (listing.sellerId !== ownerId) {
    return 'forbidden';
  }
  return mode === 'edit' && !isListingEditable(listing.status) ? 'listing_locked' : null;
}

export function ListingDraftLoader(props: ListingDraftLoaderProps): ReactElement {
  const { id, ownerId, listingId, mode } = props;
  const { t } = useTranslation('sell');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const query = useApiQuery(
    listingRoutes.getListing,
    { params: { id: listingId } },
    { staleTimeMs: 0 },
  );
  // A cached listing may be out of date, so it is used only while offline.
  const isCurrent = (query.isSuccess && query.isFetchedAfterMount) || query.isPaused;
  const listing = isCurrent ? query.data : undefined;
  const refusalCode = listing ? findRefusalCode(listing, props) : null;

  useEffect(() => {
    if (listing && refusalCode === null) {
      dispatch(draftActions.draftAdded(DRAFT_FACTORIES[mode]({ id, ownerId }, listing)));
    }
  }, [dispatch, id, ownerId, mode, listing, refusalCode]);

  return (
    <Screen title={t('title')} backButton="close" body="scroll">
      {refusalCode === null ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('drafts.lockedTitle')}
          hint={REASONS[refusalCode][language]}
        />
      )}
    </Screen>
  );
}
