import type { Language } from '@gareichi/core/i18n/language';
import type { CategoryId } from '@gareichi/core/listings/listingOptions';

const OUTLINE_HEADINGS: Record<CategoryId, Record<Language, string[]>> = {
  engine: {
    ja: ['取り外し時の走行距離', '動作確認', 'オイル漏れ・異音', '付属品'],
    en: ['Mileage when removed', 'Tested', 'Leaks or noises', 'Included'],
  },
  exhaust: {
    ja: ['使用距離', '傷・へこみ・サビ', '認証プレート', '付属品'],
    en: ['Distance used', 'Scratches, dents or rust', 'Certification plate', 'Included'],
  },
  suspension: {
    ja: ['使用距離', 'オイル漏れ・サビ', '取り付け寸法', '整備歴'],
    en: ['Distance used', 'Leaks or rust', 'Mounting size', 'Service history'],
  },
  brakes: {
    ja: ['使用距離', '残量・厚さ', '固着・漏れ', '取り付け寸法'],
    en: ['Distance used', 'Thickness left', 'Seizing or leaks', 'Mounting size'],
  },
  exterior: {
    ja: ['色', '傷・割れ', 'ツメ・取り付け部', '補修・塗装歴'],
    en: ['Colour', 'Scratches or cracks', 'Tabs and mounts', 'Repairs or repainting'],
  },
  electrical: {
    ja: ['使用期間', '動作確認', '配線・カプラーの加工', '付属品'],
    en: ['Time in use', 'Tested', 'Changes to wiring or connectors', 'Included'],
  },
  tyres_wheels: {
    ja: ['サイズ', '製造年週', '残り溝', 'ひび・歪み'],
    en: ['Size', 'Date code', 'Tread left', 'Cracks or runout'],
  },
  gear_helmets: {
    ja: ['サイズ', '製造年・購入時期', '転倒・落下歴', '汚れ・におい'],
    en: ['Size', 'Made or bought in', 'Crashes or drops', 'Stains or odour'],
  },
  tools: {
    ja: ['サイズ・規格', '使用頻度', '摩耗・欠品', '付属品'],
    en: ['Size or standard', 'How often used', 'Wear or missing pieces', 'Included'],
  },
  other: {
    ja: ['使用期間', '傷・汚れ', '付属品'],
    en: ['Time in use', 'Marks or damage', 'Included'],
  },
};

/** The headings that buyers in a category ask about, one on each line. */
export function getDescriptionOutline(categoryId: CategoryId, language: Language): string[] {
  return OUTLINE_HEADINGS[categoryId][language].map(heading =>
    language === 'ja' ? `【${heading}】` : `${heading}: `,
  );
}
