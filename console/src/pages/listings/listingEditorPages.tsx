import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIdParams } from '../../hooks/useIdParams';
import { useLanguage } from '../../hooks/useLanguage';
import { ListingForm } from './ListingForm';

export function NewListingPage(): ReactNode {
  const { t } = useTranslation('listings');
  return (
    <Page title={t('create')} backTo="/trader/listings">
      <ListingForm />
    </Page>
  );
}

export function EditListingPage(): ReactNode {
  const { t } = useTranslation('listings');
  const language = useLanguage();
  // The form copies the listing once, so it must never start from a cached response.
  const query = useApiQuery(listingRoutes.getListing, { params: useIdParams() }, { gcTime: 0 });

  return (
    <Page title={t('editor.title')} backTo="/trader/listings">
      <QueryView query={query}>
        {listing =>
          isListingEditable(listing.status) ? (
            <ListingForm key={listing.id} listing={listing} />
          ) : (
            <EmptyState icon={Lock} title={REASONS.listing_locked[language]} />
          )
        }
      </QueryView>
    </Page>
  );
}
