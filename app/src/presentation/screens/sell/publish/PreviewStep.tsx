import { listingFieldsSchema } from '@gareichi/core/listings/listingInput';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createUuid } from '../../../../domain/createUuid';
import type { Draft, PublishFailure } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { AppText } from '../../../components/common/AppText';
import type { ButtonAction } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Stack';
import { ListingContent } from '../../../components/listing/ListingContent';
import { useDraftService } from '../../../hooks/useDraftService';
import { useAppDispatch } from '../../../redux/hooks';
import { spacing } from '../../../theme/metrics';
import { useDescribePublishFailure, usePhotoViews } from '../draftHooks';
import { ProceedsRows } from '../ProceedsRows';
import { StepScreen } from '../StepScreen';

/** The refusals which mean that the edited listing has been bought or deleted. */
const UNEDITABLE_LISTING_CODES = ['listing_locked', 'listing_not_found'];

export function PreviewStep({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('sell');
  const draftService = useDraftService();
  const photos = usePhotoViews(draft);
  const fields = listingFieldsSchema.safeParse(draft.fields).data;
  // The details step admits only valid fields, but an app update can tighten a rule afterwards.
  const failure: PublishFailure | null = fields ? draft.publishFailure : { cause: 'unexpected' };

  return (
    <StepScreen
      draft={draft}
      body="scroll"
      background="surface"
      footer={<ProceedsRows price={fields?.price} />}
      forwardAction={{
        label: t(draft.isListingLive ? 'publish.update' : 'publish.publish'),
        onPress: () => draftService.queuePublish(draft.id),
      }}
    >
      <View style={styles.banner}>
        {failure ? (
          <FailureNotice draft={draft} failure={failure} />
        ) : (
          <Row gap="xs" justify="center">
            <Icon icon={Eye} size="small" color="muted" />
            <AppText variant="caption" color="muted" style={styles.hint}>
              {t('publish.previewHint')}
            </AppText>
          </Row>
        )}
      </View>
      {fields && <ListingContent listing={{ ...fields, status: 'on_sale', photos }} />}
    </StepScreen>
  );
}

function FailureNotice({
  draft,
  failure,
}: {
  draft: Draft;
  failure: PublishFailure;
}): ReactElement {
  const { t } = useTranslation('sell');
  const dispatch = useAppDispatch();
  const describeFailure = useDescribePublishFailure();
  const draftId = draft.id;

  function getRecoveryAction(): ButtonAction | undefined {
    if (failure.cause === 'photo') {
      return {
        label: t('publish.checkPhotos'),
        onPress: () => dispatch(draftActions.stepOpened({ draftId, step: 'photos' })),
      };
    }
    if (failure.cause === 'refused' && UNEDITABLE_LISTING_CODES.includes(failure.code)) {
      return {
        label: t('publish.listAsNew'),
        onPress: () =>
          dispatch(draftActions.listingUnlinked({ draftId, idempotencyKey: createUuid() })),
      };
    }
    return undefined;
  }

  return <Notice tone="danger" {...describeFailure(draft, failure)} action={getRecoveryAction()} />;
}

const styles = StyleSheet.create({ banner: { padding: spacing.sm }, hint: { flexShrink: 1 } });
