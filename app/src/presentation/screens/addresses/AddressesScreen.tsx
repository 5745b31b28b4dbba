import { addressRoutes, type Address } from '@gareichi/core/api/addressRoutes';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/types';
import { AddressLines } from './AddressLines';

export function AddressesScreen({ navigation }: StackScreenProps<'Addresses'>): ReactElement {
  const { t } = useTranslation('addresses');
  const addresses = useApiQuery(addressRoutes.listAddresses);

  return (
    <Screen
      title={t('title')}
      onRefresh={addresses.refetch}
      footer={
        <Button label={t('add')} icon={Plus} onPress={() => navigation.navigate('AddressForm')} />
      }
    >
      <QueryView query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={MapPin} title={t('emptyTitle')} hint={t('emptyHint')} />
          ) : (
            <Column gap="md">
              {items.map(address => (
                <AddressCard key={address.id} address={address} />
              ))}
            </Column>
          )
        }
      </QueryView>
    </Screen>
  );
}

function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const deleteAddress = useApiMutation(addressRoutes.deleteAddress, {
    invalidates: [addressRoutes.listAddresses],
    onError: useErrorToast(),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAddress.mutate({ params: { id: address.id } });
    }
  }

  return (
    <Card>
      <Row align="flex-start" gap="sm">
        <Column grow>
          <AddressLines address={address} />
        </Column>
        <Column gap="xs">
          <IconButton
            icon={Pencil}
            label={t('editAddressOf', { name: address.name })}
            variant="tinted"
            onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
          />
          <IconButton
            icon={Trash}
            label={t('deleteAddressOf', { name: address.name })}
            color="muted"
            disabled={deleteAddress.isPending}
            onPress={() => void confirmDeletion()}
          />
        </Column>
      </Row>
    </Card>
  );
}
