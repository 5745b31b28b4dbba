import type { Listing } from '@gareichi/core/api/listingRoutes';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toDraftFields } from '../../../../domain/drafts/createDraft';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { Outcome } from '../../../components/feedback/Outcome';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { ItemRow } from '../../../components/listing/ItemRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useShareListing } from '../../../hooks/useShareListing';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { ProceedsRows } from '../ProceedsRows';
import { ListAnotherButton } from './ListAnotherButton';

interface PublishedOutcomeProps {
  listing: Listing;
  isUpdate: boolean;
}

export function PublishedOutcome({ listing, isUpdate }: PublishedOutcomeProps): ReactElement {
  const { t } = useTranslation('sell');
  const navigation = useAppNavigation();
  const shareListing = useShareListing();

  // popTo returns to a detail screen beneath this one, and otherwise replaces this screen.
  function viewListing(): void {
    navigation.popTo('ListingDetail', { listingId: listing.id });
  }

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        <DoubleTapGuard>
          <Row gap="sm">
            <Button
              grow
              variant="secondary"
              icon={Eye}
              label={t('publish.view')}
              onPress={viewListing}
            />
            <Button
              grow
              variant="secondary"
              icon={Share}
              label={t('publish.share')}
              onPress={() => shareListing(listing)}
            />
          </Row>
          <ListAnotherButton ownerId={listing.sellerId} fields={toDraftFields(listing)} />
        </DoubleTapGuard>
      }
    >
      <Outcome
        tone="success"
        icon={Check}
        title={t(isUpdate ? 'publish.updatedTitle' : 'publish.publishedTitle')}
        message={t('publish.publishedHint')}
      >
        <Card>
          <ItemRow
            name={listing.name}
            price={listing.price}
            photoUrl={listing.coverPhoto?.thumbnailUrl}
          />
          <Divider />
          <ProceedsRows price={listing.price} />
        </Card>
      </Outcome>
    </Screen>
  );
}
