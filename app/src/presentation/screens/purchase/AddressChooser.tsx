import { formatPostalCode } from '@gareichi/core/accounts/addressInput';
import type { Address } from '@gareichi/core/api/addressRoutes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { OptionCard } from '../../components/form/OptionCard';
import { Sheet } from '../../components/layout/Sheet';
import { Column } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AddressLines } from '../addresses/AddressLines';

interface AddressChooserProps {
  addresses: Address[];
  selectedAddress: Address | undefined;
  /** `null` selects the newest address. */
  onSelect: (addressId: string | null) => void;
}

function formatAddressLine({ postalCode, prefecture, line1, line2 }: Address): string {
  return [formatPostalCode(postalCode), prefecture + line1, line2].filter(Boolean).join(' ');
}

export function AddressChooser({
  addresses,
  selectedAddress,
  onSelect,
}: AddressChooserProps): ReactElement {
  const { t } = useTranslation('purchase');
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAddress(addressId: string | null): void {
    onSelect(addressId);
    setIsSheetOpen(false);
  }

  function addAddress(): void {
    selectAddress(null);
    navigation.navigate('AddressForm');
  }

  const addButton = (
    <Button variant="secondary" icon={Plus} label={t('address.add')} onPress={addAddress} />
  );

  return (
    <>
      <Card
        title={t('address.title')}
        action={
          selectedAddress && { label: t('address.change'), onPress: () => setIsSheetOpen(true) }
        }
      >
        {selectedAddress ? <AddressLines address={selectedAddress} /> : addButton}
      </Card>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('address.title')}
        footer={addButton}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('address.title')}>
          {addresses.map(address => (
            <OptionCard
              key={address.id}
              label={address.name}
              description={formatAddressLine(address)}
              isSelected={address.id === selectedAddress?.id}
              onPress={() => selectAddress(address.id)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
