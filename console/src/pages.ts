import type { ConsolePage } from './layout/consolePage';

/** Every page behind sign-in, in the order of the navigation. */
// prettier-ignore
export const PAGES: ConsolePage[] = [
  // Staff

  // Traders

  // Everyone
];
