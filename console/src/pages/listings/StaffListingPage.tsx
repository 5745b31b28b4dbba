import { type Listing, listingRoutes } from '@gareichi/core/api/listingRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  LISTING_STATUS_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Image, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DetailList } from '../../components/DetailList';
import { QueryView } from '../../components/feedback/QueryView';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIdParams } from '../../hooks/useIdParams';
import { useLanguage } from '../../hooks/useLanguage';
import { MemberLink } from '../members/MemberLink';

function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation(['listings', 'common']);
  const language = useLanguage();

  return (
    <Section title={t('editor.details')}>
      <DetailList
        details={[
          {
            label: t('common:table.status'),
            value: <StatusBadge status={listing.status} labels={LISTING_STATUS_LABELS} />,
          },
          {
            label: t('staff.seller'),
            value: <MemberLink userId={listing.sellerId}>{listing.seller.nickname}</MemberLink>,
          },
          { label: LISTING_FIELD_LABELS.price[language], value: formatYen(listing.price) },
          {
            label: LISTING_FIELD_LABELS.categoryId[language],
            value: CATEGORY_LABELS[listing.categoryId][language],
          },
          {
            label: LISTING_FIELD_LABELS.condition[language],
            value: CONDITION_LABELS[listing.condition][language],
          },
          { label: LISTING_FIELD_LABELS.bikeModel[language], value: listing.bikeModel },
          { label: LISTING_FIELD_LABELS.partNumber[language], value: listing.partNumber },
          { label: LISTING_FIELD_LABELS.description[language], value: listing.description || null },
        ]}
      />
      <SimpleGrid cols={{ base: 2, md: 4 }}>
        {listing.photos.map(photo => (
          <a key={photo.id} href={photo.url} target="_blank">
            <Image
              src={photo.url}
              alt={t('photos.name', { position: photo.order + 1 })}
              radius="sm"
            />
          </a>
        ))}
      </SimpleGrid>
    </Section>
  );
}

export function StaffListingPage(): ReactNode {
  const { t } = useTranslation('listings');
  const params = useIdParams();
  const query = useApiQuery(listingRoutes.getListing, { params });

  const removeButton = query.data && isListingEditable(query.data.status) && (
    <ReasonButton
      isDestructive
      label={t('staff.remove')}
      description={t('staff.removeDescription')}
      successMessage={t('deletion.done')}
      onConfirm={reason => api.call(staffRoutes.removeListing, { params, body: { reason } })}
    />
  );

  return (
    <Page title={query.data?.name ?? t('title')} backTo="/staff/listings" actions={removeButton}>
      <QueryView query={query}>{listing => <ListingDetails listing={listing} />}</QueryView>
    </Page>
  );
}
