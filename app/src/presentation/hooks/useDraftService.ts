import { createContext } from 'react';
import type { DraftService } from '../../domain/drafts/draftService';
import { useRequiredContext } from './useRequiredContext';

export const DraftServiceContext = createContext<DraftService | null>(null);

export function useDraftService(): DraftService {
  return useRequiredContext(DraftServiceContext, 'DraftServiceContext');
}
