import Bolt from 'lucide-react-native/icons/bolt';
import Scan from 'lucide-react-native/icons/scan';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/layout/Stack';

const SHOTS = [
  { name: 'whole', icon: Scan },
  { name: 'partNumber', icon: ScanBarcode },
  { name: 'mounts', icon: Bolt },
  { name: 'damage', icon: ZoomIn },
] as const;

export function ShotHints(): ReactElement {
  const { t } = useTranslation('sell');
  return (
    <Card variant="filled" title={t('photos.shotsTitle')}>
      <Row align="flex-start">
        {SHOTS.map(({ name, icon }) => (
          <Column key={name} grow gap="xs" align="center">
            <Icon icon={icon} size="large" color="label" />
            <AppText variant="caption" align="center">
              {t(`photos.shots.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
