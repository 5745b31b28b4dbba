import { PHOTO_LIMIT_TEXT } from '@gareichi/core/listings/listingRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../../domain/drafts/photoImporter';
import { toError } from '../../../../domain/toError';
import { useDraftService } from '../../../hooks/useDraftService';
import { useLanguage } from '../../../hooks/useLanguage';
import { useDevice } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** Adds photos from `source`, or replaces the photo `replacedPhotoId`. */
export type ImportPhotos = (source: PhotoSource, replacedPhotoId?: string) => void;

interface PhotoImport {
  importPhotos: ImportPhotos;
  /** The source that the system has just denied access to. */
  deniedSource: PhotoSource | null;
  dismissDenial: () => void;
}

export function usePhotoImport(draftId: string): PhotoImport {
  const { t } = useTranslation('sell');
  const language = useLanguage();
  const { photoImporter } = useDraftService();
  const { crashReporter } = useDevice();
  const showToast = useToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function runImport(source: PhotoSource, replacedPhotoId?: string): Promise<void> {
    setDeniedSource(null);
    const status = await (replacedPhotoId === undefined
      ? photoImporter.addPhotos(draftId, source)
      : photoImporter.replacePhoto(draftId, replacedPhotoId, source));
    if (status === 'over_limit') {
      showToast({ message: PHOTO_LIMIT_TEXT[language] });
    } else if (status === 'unavailable') {
      showToast({ message: t('photos.cameraUnavailable') });
    } else if (status === 'denied') {
      setDeniedSource(source);
    }
  }

  return {
    importPhotos(source, replacedPhotoId) {
      runImport(source, replacedPhotoId).catch((error: unknown) => {
        crashReporter.recordError(toError(error));
        showToast({ message: t('photos.importFailed') });
      });
    },
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
  };
}
