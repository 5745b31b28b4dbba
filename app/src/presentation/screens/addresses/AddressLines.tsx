import { formatPostalCode } from '@gareichi/core/accounts/addressInput';
import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import type { AddressFields } from '@gareichi/core/api/addressRoutes';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Stack';

/** An address as a Japanese shipping label orders it, in either language. */
export function AddressLines({ address }: { address: AddressFields }): ReactElement {
  return (
    <Column>
      <AppText bold>{address.name}</AppText>
      <AppText>{formatPostalCode(address.postalCode)}</AppText>
      <AppText>{address.prefecture + address.line1}</AppText>
      {address.line2 !== null && <AppText>{address.line2}</AppText>}
      <AppText color="muted">{formatPhoneNumber(address.phone)}</AppText>
    </Column>
  );
}
