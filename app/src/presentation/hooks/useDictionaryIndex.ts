import type { DictionaryIndex } from '@gareichi/core/dictionary/dictionaryIndex';
import { selectDictionaryIndex } from '../redux/dictionarySlice';
import { useAppSelector } from '../redux/hooks';

/** The index of the dictionary on this device. It has no entries until the first download. */
export function useDictionaryIndex(): DictionaryIndex {
  return useAppSelector(selectDictionaryIndex);
}
