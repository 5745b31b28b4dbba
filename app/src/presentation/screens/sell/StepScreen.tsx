import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DRAFT_STEPS, hasSellerInput, type Draft } from '../../../domain/drafts/draft';
import { draftActions } from '../../../domain/drafts/draftsSlice';
import { AppText } from '../../components/common/AppText';
import { Button, type ButtonAction } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftService } from '../../hooks/useDraftService';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { createStyles } from '../../theme/createStyles';
import { DoubleTapGuard } from './DoubleTapGuard';
import { UploadSummary } from './UploadSummary';

type ScreenSlots = Pick<
  ComponentProps<typeof Screen>,
  'body' | 'background' | 'footer' | 'children'
>;

interface StepScreenProps extends ScreenSlots {
  draft: Draft;
  forwardAction: ButtonAction;
}

/** The header and the progress footer that the three steps share. */
export function StepScreen({
  draft,
  forwardAction,
  footer,
  ...screenProps
}: StepScreenProps): ReactElement {
  const { t } = useTranslation('sell');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const draftService = useDraftService();
  const showToast = useToast();
  const hasSaveFailed = useAppSelector(state => state.draftActivity.hasSaveFailed);
  const stepIndex = DRAFT_STEPS.indexOf(draft.step);
  const previousStep = DRAFT_STEPS[stepIndex - 1];

  async function saveAndClose(): Promise<void> {
    navigation.goBack();
    if (hasSellerInput(draft)) {
      const savedMessage = t(draft.listingId === null ? 'saved' : 'changesSaved');
      showToast({ message: (await draftService.saveChanges()) ? savedMessage : t('saveFailed') });
    }
  }

  function goBack(): void {
    if (previousStep) {
      dispatch(draftActions.stepOpened({ draftId: draft.id, step: previousStep }));
    } else {
      void saveAndClose();
    }
  }

  return (
    <Screen
      {...screenProps}
      title={t(`steps.${draft.step}`)}
      backButton={previousStep ? 'back' : 'close'}
      onBack={goBack}
      headerRight={
        hasSellerInput(draft) && (
          <Button
            variant="text"
            size="small"
            label={t('save')}
            onPress={() => void saveAndClose()}
          />
        )
      }
      footer={
        <>
          {hasSaveFailed && <Notice tone="danger" message={t('saveFailed')} />}
          {footer}
          <Row aria-hidden gap="xs" style={styles.segments}>
            {DRAFT_STEPS.map((step, index) => (
              <View
                key={step}
                style={[styles.segment, index <= stepIndex && styles.filledSegment]}
              />
            ))}
          </Row>
          <Row gap="sm">
            <Column grow>
              <AppText variant="chip" bold color="label">
                {t('stepCount', { position: stepIndex + 1, total: DRAFT_STEPS.length })}
              </AppText>
              <UploadSummary draft={draft} />
            </Column>
            <Column grow>
              <DoubleTapGuard>
                <Button {...forwardAction} />
              </DoubleTapGuard>
            </Column>
          </Row>
        </>
      }
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  segments: { marginVertical: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.hairline },
  filledSegment: { backgroundColor: colors.label },
}));
