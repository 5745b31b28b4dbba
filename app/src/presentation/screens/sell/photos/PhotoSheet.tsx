import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createUuid } from '../../../../domain/createUuid';
import type { Draft } from '../../../../domain/drafts/draft';
import type { PhotoSource } from '../../../../domain/drafts/photoImporter';
import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonAction } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Sheet } from '../../../components/layout/Sheet';
import { Column, Row } from '../../../components/layout/Stack';
import { PhotoViewer } from '../../../components/listing/PhotoViewer';
import { createStyles } from '../../../theme/createStyles';
import { DISABLED_OPACITY } from '../../../theme/metrics';
import { useEditDraft, usePhotoViews } from '../draftHooks';
import { PhotoFailureNotice } from './PhotoFailureNotice';
import type { ImportPhotos } from './usePhotoImport';

interface PhotoSheetProps {
  draft: Draft;
  index: number;
  isOpen: boolean;
  onIndexChange: (index: number) => void;
  onReplace: ImportPhotos;
  onDelete: (index: number) => void;
  onClose: () => void;
}

/** Shows the photo at `index` large, with every action on it. */
export function PhotoSheet({
  draft,
  index,
  isOpen,
  onIndexChange,
  onReplace,
  onDelete,
  onClose,
}: PhotoSheetProps): ReactElement {
  const { t } = useTranslation(['sell', 'listing']);
  const styles = useStyles();
  const editDraft = useEditDraft(draft.id);
  const photos = usePhotoViews(draft);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photo = photos[index];

  function movePhoto(toIndex: number): void {
    editDraft({ type: 'movePhoto', fromIndex: index, toIndex });
    onIndexChange(toIndex);
  }

  function rotatePhoto(photoId: string): void {
    editDraft({ type: 'rotatePhoto', photoId, newPhotoId: createUuid() });
  }

  function replacePhoto(source: PhotoSource, photoId: string): void {
    onClose();
    onReplace(source, photoId);
  }

  function deletePhoto(): void {
    onClose();
    onDelete(index);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('listing:photo', { position: index + 1, total: photos.length })}
      >
        {photo && (
          <Column gap="sm">
            <SpringPressable label={t('photos.enlarge')} onPress={() => setIsEnlarged(true)}>
              <Photo uri={photo.url} label={null} fit="contain" style={styles.photo} />
            </SpringPressable>
            <PhotoFailureNotice photo={photo} index={index} />
            <Row gap="sm" align="stretch">
              <ToolButton
                icon={ArrowLeft}
                label={t('photos.moveEarlier')}
                disabled={index === 0}
                onPress={() => movePhoto(index - 1)}
              />
              <ToolButton
                icon={Star}
                label={t('photos.makeCover')}
                disabled={index === 0}
                onPress={() => movePhoto(0)}
              />
              <ToolButton
                icon={ArrowRight}
                label={t('photos.moveLater')}
                disabled={index === photos.length - 1}
                onPress={() => movePhoto(index + 1)}
              />
            </Row>
            <Row gap="sm" align="stretch">
              <ToolButton
                icon={RotateCw}
                label={t('photos.rotate')}
                onPress={() => rotatePhoto(photo.id)}
              />
              <ToolButton
                icon={Camera}
                label={t('photos.retake')}
                onPress={() => replacePhoto('camera', photo.id)}
              />
              <ToolButton
                icon={Images}
                label={t('photos.replace')}
                onPress={() => replacePhoto('library', photo.id)}
              />
            </Row>
            <Button
              variant="danger"
              size="small"
              icon={Trash}
              label={t('photos.delete')}
              disabled={!isOpen}
              onPress={deletePhoto}
            />
          </Column>
        )}
      </Sheet>
      {isEnlarged && (
        <PhotoViewer photos={photos} initialIndex={index} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

interface ToolButtonProps extends ButtonAction {
  icon: LucideIcon;
  disabled?: boolean;
}

function ToolButton({ icon, label, onPress, disabled = false }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tool, disabled && styles.disabledTool]}
    >
      <Icon icon={icon} color="action" />
      <AppText variant="caption" bold color="action" align="center">
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.field, backgroundColor: colors.surface },
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.tint,
  },
  disabledTool: { opacity: DISABLED_OPACITY },
}));
