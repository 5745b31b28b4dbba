import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

export type LinkConfig = NonNullable<LinkingOptions<RootStackParamList>['config']>;

/** Anyone can craft a link, so links open listings only: never a web page or a payment screen. */
const PHONE_LINK_CONFIG: LinkConfig = {
  initialRouteName: 'Tabs',
  screens: { ListingDetail: 'listings/:listingId' },
};

export function createLinkingOptions(
  config = PHONE_LINK_CONFIG,
): LinkingOptions<RootStackParamList> {
  return { prefixes: ['gareichi://'], config };
}
