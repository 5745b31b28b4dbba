import { formatYen } from '@gareichi/core/money/formatYen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDraftPrice, type Draft } from '../../../domain/drafts/draft';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import { IconButton } from '../../components/common/IconButton';
import { joinLabels } from '../../components/common/joinLabels';
import { SpringPressable } from '../../components/common/SpringPressable';
import { StatusPill } from '../../components/common/StatusPill';
import { Row } from '../../components/layout/Stack';
import { ItemRow } from '../../components/listing/ItemRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../redux/hooks';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useConfirmDraftDeletion, useDeviceDrafts, usePhotoViews } from './draftHooks';

const STATUS_TONES = {
  failed: 'danger',
  queued: 'warning',
  editing: 'info',
  saved: 'neutral',
} as const satisfies Record<string, Tone>;

function getDraftStatus(draft: Draft): keyof typeof STATUS_TONES {
  if (draft.publishFailure !== null) {
    return 'failed';
  }
  if (draft.isQueued) {
    return 'queued';
  }
  return draft.isListingLive ? 'editing' : 'saved';
}

/** One full-width row for each of `useDeviceDrafts()`. It has no empty state and does not scroll. */
export function DeviceDraftList(): ReactElement {
  return (
    <View>
      {useDeviceDrafts().map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDraftDeletion();
  const [coverPhoto] = usePhotoViews(draft);
  const name = draft.fields.name.trim() || t('drafts.untitled');
  const price = getDraftPrice(draft.fields);
  const status = getDraftStatus(draft);
  const statusLabel = t(`drafts.${status}`);

  async function deleteDraft(): Promise<void> {
    if (await confirmDeletion(draft)) {
      dispatch(draftActions.draftDeleted({ draftId: draft.id }));
    }
  }

  return (
    <Row style={styles.row}>
      <SpringPressable
        label={joinLabels(name, price === undefined ? undefined : formatYen(price), statusLabel)}
        onPress={() => navigation.navigate('Sell', { draftId: draft.id })}
        style={styles.content}
      >
        <ItemRow name={name} price={price} photoUrl={coverPhoto?.url}>
          <StatusPill label={statusLabel} tone={STATUS_TONES[status]} />
        </ItemRow>
      </SpringPressable>
      <IconButton
        icon={Trash}
        color="muted"
        label={t('drafts.deleteNamed', { name })}
        onPress={() => void deleteDraft()}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  content: { flex: 1, paddingVertical: spacing.md },
}));
