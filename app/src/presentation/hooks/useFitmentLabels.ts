import { UNIVERSAL_FITMENT } from '@gareichi/core/listings/listingOptions';
import { useTranslation } from 'react-i18next';
import { selectBikeMakers } from '../redux/dictionarySlice';
import { useAppSelector } from '../redux/hooks';
import { useLanguage } from './useLanguage';

/** Each function returns an empty string when its values are absent. */
interface FitmentLabels {
  formatMaker: (bikeMaker: string | null) => string;
  formatBike: (bike: { bikeMaker: string | null; bikeModel: string | null }) => string;
  formatYears: (years: { yearFrom: number | null; yearTo: number | null }) => string;
}

export function useFitmentLabels(): FitmentLabels {
  const { t } = useTranslation('listing');
  const language = useLanguage();
  const makers = useAppSelector(selectBikeMakers);

  function formatMaker(bikeMaker: string | null): string {
    if (bikeMaker === UNIVERSAL_FITMENT) {
      return t('universal');
    }
    const maker = makers.find(({ name }) => name === bikeMaker);
    return maker && language === 'ja' ? maker.japaneseName : (bikeMaker ?? '');
  }

  return {
    formatMaker,
    formatBike: ({ bikeMaker, bikeModel }) => `${formatMaker(bikeMaker)} ${bikeModel ?? ''}`.trim(),
    formatYears({ yearFrom, yearTo }) {
      if (yearFrom === yearTo) {
        return yearFrom === null ? '' : t('singleYear', { year: yearFrom });
      }
      return t('yearRange', { yearFrom: yearFrom ?? '', yearTo: yearTo ?? '' });
    },
  };
}
