import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../../../domain/drafts/photoImporter';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { Column } from '../../../components/layout/Stack';
import { useDevice } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';

interface AccessDeniedSheetProps {
  /** The sheet is closed while this is `null`. */
  source: PhotoSource | null;
  onChooseLibrary: () => void;
  onClose: () => void;
}

export function AccessDeniedSheet({
  source,
  onChooseLibrary,
  onClose,
}: AccessDeniedSheetProps): ReactElement {
  const { t } = useTranslation('sell');
  const { openSystemSettings } = useDevice();
  const showError = useErrorToast();
  const shownSource = source ?? 'camera';

  function openSettings(): void {
    onClose();
    openSystemSettings().catch(showError);
  }

  return (
    <Sheet
      isOpen={source !== null}
      onClose={onClose}
      title={t(`photos.deniedTitle.${shownSource}`)}
    >
      <AppText color="muted">{t(`photos.deniedHint.${shownSource}`)}</AppText>
      <Column gap="sm">
        {shownSource === 'camera' && (
          <Button icon={Images} label={t('photos.chooseFromLibrary')} onPress={onChooseLibrary} />
        )}
        <Button
          variant="secondary"
          icon={Settings}
          label={t('photos.openSettings')}
          onPress={openSettings}
        />
      </Column>
    </Sheet>
  );
}
