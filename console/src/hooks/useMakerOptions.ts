import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { useApiQuery } from './useApiQuery';
import { useLanguage } from './useLanguage';

export function useMakerOptions(): { value: string; label: string }[] {
  const language = useLanguage();
  const makers = useApiQuery(searchRoutes.getDictionary).data?.makers ?? [];
  return makers.map(({ name, japaneseName }) => ({
    value: name,
    label: language === 'ja' ? japaneseName : name,
  }));
}
