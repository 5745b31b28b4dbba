import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import type { LocalizedText } from '@gareichi/core/i18n/language';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const SECTIONS = ['staff', 'trader', 'account'] as const;
export type ConsoleSection = (typeof SECTIONS)[number];

export interface ConsolePage {
  path: string;
  /** The page's group in the navigation, which also decides who may open it. */
  section: ConsoleSection;
  Component: ComponentType;
  /** Omitted for a page that is reached from another page. */
  link?: LocalizedText & { icon: LucideIcon };
}

/** Decides only what the console shows. The server checks every call itself. */
export function canOpenSection(user: CurrentUser, section: ConsoleSection): boolean {
  return { staff: user.isStaff, trader: user.traderStatus === 'approved', account: true }[section];
}
