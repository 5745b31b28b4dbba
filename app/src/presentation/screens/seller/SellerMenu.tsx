import type { SellerProfile } from '@gareichi/core/api/sellerRoutes';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { MenuRow } from '../../components/common/MenuRow';
import { Sheet } from '../../components/layout/Sheet';
import { Column } from '../../components/layout/Stack';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useBlockMember } from '../blocks/useBlockMember';
import { useOpenReport } from '../report/useOpenReport';

export function SellerMenu({ seller }: { seller: SellerProfile }): ReactElement {
  const { t } = useTranslation(['seller', 'blocks']);
  const requireSignIn = useRequireSignIn();
  const openReport = useOpenReport();
  const { blockMember, unblockMember } = useBlockMember(seller);
  const [isOpen, setIsOpen] = useState(false);

  function reportMember(): void {
    setIsOpen(false);
    openReport({ targetType: 'member', targetId: seller.id });
  }

  function toggleBlock(): void {
    setIsOpen(false);
    requireSignIn(seller.isBlocked ? unblockMember : () => void blockMember());
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('more')} onPress={() => setIsOpen(true)} />
      <Sheet title={seller.nickname} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column>
          <MenuRow icon={Flag} label={t('report')} onPress={reportMember} />
          <MenuRow
            icon={Ban}
            variant={seller.isBlocked ? 'plain' : 'danger'}
            label={t(seller.isBlocked ? 'blocks:unblock' : 'blocks:block')}
            onPress={toggleBlock}
          />
        </Column>
      </Sheet>
    </>
  );
}
