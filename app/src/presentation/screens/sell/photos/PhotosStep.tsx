import { MAX_PHOTO_COUNT, PHOTO_REQUIRED_TEXT } from '@gareichi/core/listings/listingRules';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Draft } from '../../../../domain/drafts/draft';
import { draftActions } from '../../../../domain/drafts/draftsSlice';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Column, Row } from '../../../components/layout/Stack';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../redux/hooks';
import { useEditDraft, usePhotoViews } from '../draftHooks';
import { StepScreen } from '../StepScreen';
import { AccessDeniedSheet } from './AccessDeniedSheet';
import { PhotoFailureNotice } from './PhotoFailureNotice';
import { PhotoGrid } from './PhotoGrid';
import { PhotoSheet } from './PhotoSheet';
import { ShotHints } from './ShotHints';
import { SourceCards } from './SourceCards';
import { useDeletePhoto } from './useDeletePhoto';
import { usePhotoImport } from './usePhotoImport';

export function PhotosStep({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('sell');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const editDraft = useEditDraft(draft.id);
  const deletePhoto = useDeletePhoto(draft);
  const photos = usePhotoViews(draft);
  const { importPhotos, deniedSource, dismissDenial } = usePhotoImport(draft.id);
  const [selection, setSelection] = useState({ index: 0, isSheetOpen: false });
  const [wasNextPressed, setWasNextPressed] = useState(false);
  const hasPhotos = photos.length > 0;

  function openDetails(): void {
    setWasNextPressed(true);
    if (hasPhotos) {
      dispatch(draftActions.stepOpened({ draftId: draft.id, step: 'details' }));
    }
  }

  function selectPhoto(index: number): void {
    setSelection({ index, isSheetOpen: true });
  }

  return (
    <StepScreen
      draft={draft}
      forwardAction={{ label: t('next'), onPress: openDetails }}
      footer={
        hasPhotos && (
          <Row gap="sm">
            <Button
              grow
              variant="secondary"
              icon={Images}
              label={t('photos.library')}
              onPress={() => importPhotos('library')}
            />
            <Button
              grow
              variant="secondary"
              icon={Camera}
              label={t('photos.camera')}
              onPress={() => importPhotos('camera')}
            />
          </Row>
        )
      }
    >
      <Column gap="sm" style={!hasPhotos && styles.emptyState}>
        <Row justify="space-between">
          <AppText variant="chip" bold color="label">
            {t('photos.heading')}
          </AppText>
          <AppText
            variant="chip"
            bold
            color="muted"
          >{`${photos.length}/${MAX_PHOTO_COUNT}`}</AppText>
        </Row>
        {!hasPhotos && wasNextPressed && (
          <Notice tone="danger" message={PHOTO_REQUIRED_TEXT[language]} />
        )}
        {hasPhotos ? (
          <>
            <PhotoGrid
              photos={photos}
              onAdd={() => importPhotos('camera')}
              onSelect={selectPhoto}
              onDelete={deletePhoto}
              onMove={(fromIndex, toIndex) => editDraft({ type: 'movePhoto', fromIndex, toIndex })}
            />
            <AppText variant="caption" color="muted">
              {t('photos.reorderHint')}
            </AppText>
          </>
        ) : (
          <SourceCards onSelect={importPhotos} />
        )}
      </Column>
      {photos.map((photo, index) => (
        <PhotoFailureNotice key={photo.id} photo={photo} index={index} />
      ))}
      <ShotHints />

      <PhotoSheet
        draft={draft}
        index={selection.index}
        isOpen={selection.isSheetOpen}
        onIndexChange={selectPhoto}
        onReplace={importPhotos}
        onDelete={deletePhoto}
        onClose={() => setSelection({ ...selection, isSheetOpen: false })}
      />
      <AccessDeniedSheet
        source={deniedSource}
        onChooseLibrary={() => importPhotos('library')}
        onClose={dismissDenial}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1 } });
