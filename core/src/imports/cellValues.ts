import { getPrefectureLabel, PREFECTURES } from '../geography/prefectures';
import type { Language, LocalizedText } from '../i18n/language';
import { getOptionIds } from '../i18n/options';
import { UNIVERSAL_FITMENT_LABEL } from '../listings/listingFieldLabels';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  DAYS_TO_SHIP_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
  UNIVERSAL_FITMENT,
} from '../listings/listingOptions';
import type { FieldColumn } from './importColumns';
import { createLabelLookup } from './labelLookup';

// Matches `1～2日`, and the dates that a spreadsheet makes of `1-2`: `1月2日` and `2027/01/02`.
const DAY_RANGE_PATTERN =
  /^(?:\d{4}[-/年])?0?(\d)日? ?[-‐–—−ー~〜/月] ?0?(\d) ?(?:日|日で発送|days)?$/i;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
const MONTH_NAMES = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const DATE_PATTERN = new RegExp(
  String.raw`^(\d{1,2}月\d{1,2}日|\d{4}/\d{1,2}/\d{1,2}|\d{1,2}-(${MONTH_NAMES})|(${MONTH_NAMES})-\d{2})$`,
);
const FORMULA_ERROR_PATTERN = /^#(NAME\?|REF!|VALUE!|DIV\/0!|N\/A|NUM!|ERROR!)$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

const OPTION_LABELS: Partial<Record<FieldColumn, Record<string, LocalizedText>>> = {
  categoryId: CATEGORY_LABELS,
  condition: CONDITION_LABELS,
  shippingPayer: SHIPPING_PAYER_LABELS,
  shippingMethod: SHIPPING_METHOD_LABELS,
  daysToShip: DAYS_TO_SHIP_LABELS,
};

function createOptionLookup<Id extends string>(
  labels: Record<Id, LocalizedText>,
  aliases?: Partial<Record<NoInfer<Id>, string[]>>,
): (text: string) => Id | undefined {
  return createLabelLookup(getOptionIds(labels), id => [
    labels[id].ja,
    labels[id].en,
    ...(aliases?.[id] ?? []),
  ]);
}

function findDayRange(text: string): string | undefined {
  return DAY_RANGE_PATTERN.exec(text.normalize('NFKC'))?.slice(1).join('-');
}

/** Reads `12,000.00` as a whole number. `12.000` stays as it is, because it is ambiguous. */
function removeZeroFraction(text: string): string {
  return text.replace(/\.00?$/, '');
}

/** Undoes the number format that makes a spreadsheet write the year 2008 as `2,008`. */
function removeYearFormat(text: string): string {
  return removeZeroFraction(text).replace(/^(\d)[, ](?=\d{3}$)/, '$1');
}

const CONVERTERS: Partial<Record<FieldColumn, (text: string) => string | undefined>> = {
  categoryId: createOptionLookup(CATEGORY_LABELS),
  condition: createOptionLookup(CONDITION_LABELS, {
    new: ['新品', '未使用'],
    good: ['目立った傷や汚れなし'],
    junk: ['ジャンク品'],
  }),
  shippingPayer: createOptionLookup(SHIPPING_PAYER_LABELS, {
    seller: ['送料込', '出品者', '出品者負担', '送料込み（出品者負担）'],
    buyer: ['購入者', '購入者負担', '着払い（購入者負担）'],
  }),
  shippingMethod: createOptionLookup(SHIPPING_METHOD_LABELS),
  shipFrom: createLabelLookup(PREFECTURES, prefecture => [
    prefecture.replace(/[都府県]$/, ''),
    getPrefectureLabel(prefecture, 'en'),
  ]),
  daysToShip: findDayRange,
  price: removeZeroFraction,
  yearFrom: removeYearFormat,
  yearTo: removeYearFormat,
  bikeMaker: createOptionLookup({ [UNIVERSAL_FITMENT]: UNIVERSAL_FITMENT_LABEL }),
};

/** Converts a cell to the API's value. Unknown text is passed on, for the schema to judge. */
export function toFieldValue(column: FieldColumn, text: string): string | undefined {
  if (column === 'description') {
    return text;
  }
  const singleLine = text.replace(/[\n\t\u00A0]+/g, ' ');
  return singleLine === '' ? undefined : (CONVERTERS[column]?.(singleLine) ?? singleLine);
}

/** Returns the labels that `column` accepts, or `undefined` if it has no short list of them. */
export function listOptionLabels(column: FieldColumn, language: Language): string[] | undefined {
  const labels = OPTION_LABELS[column];
  return labels && Object.values(labels).map(label => label[language]);
}

/** Describes a cell whose original value was lost before the file reached us. */
export function describeLostValue(column: FieldColumn, text: string): LocalizedText | undefined {
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return {
      ja: `数式のエラー（${text}）になっています。値を入力し直してください`,
      en: `This is a formula error (${text}). Enter the value again`,
    };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return {
      ja: '文字化けしています。入力し直して「CSV UTF-8」形式で保存してください',
      en: 'Some characters are garbled. Enter them again and save as "CSV UTF-8"',
    };
  }
  if ((column === 'partNumber' || column === 'price') && EXPONENT_PATTERN.test(text)) {
    return {
      ja: `Excelが値を指数表記（${text}）に変換したため、元の数字がわかりません。列の表示形式を「文字列」にして入力し直してください`,
      en: `Excel turned this into scientific notation (${text}), which hides its digits. Format the column as Text and enter it again`,
    };
  }
  if (column === 'partNumber' && DATE_PATTERN.test(text)) {
    return {
      ja: `Excelが品番を日付（${text}）に変換しています。列の表示形式を「文字列」にして入力し直してください`,
      en: `Excel turned this part number into a date (${text}). Format the column as Text and enter it again`,
    };
  }
  return undefined;
}
