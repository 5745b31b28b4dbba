import type { Listing } from '@gareichi/core/api/listingRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import type { UseQueryResult } from '@tanstack/react-query';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';

interface ListingQueryViewProps {
  title: string;
  query: UseQueryResult<Listing>;
  skeleton?: ReactNode;
  /** Renders the whole screen. */
  children: (listing: Listing) => ReactElement;
}

/** Renders a screen about one listing. A removed listing is hidden even if it is cached. */
export function ListingQueryView({
  title,
  query,
  skeleton,
  children,
}: ListingQueryViewProps): ReactElement {
  const { t } = useTranslation('listingDetail');
  const { data: listing, error } = query;

  if (error && hasReasonCode(error, 'listing_not_found')) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={PackageX}
          tone="neutral"
          title={t('unavailableTitle')}
          hint={error.message}
        />
      </Screen>
    );
  }
  if (!listing) {
    return (
      <Screen title={title} body="scroll">
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return children(listing);
}
