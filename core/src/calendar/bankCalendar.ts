import holidayJp from '@holiday-jp/holiday_jp';
import { addDays, isWeekend, type JapanDate } from './japanTime';

const NEW_YEAR_CLOSURE_DAYS = ['12-31', '01-01', '01-02', '01-03'];

export function isBankBusinessDay(date: JapanDate): boolean {
  // The library reads a Date in the process's time zone, so it is given the string.
  return (
    !isWeekend(date) && !holidayJp.isHoliday(date) && !NEW_YEAR_CLOSURE_DAYS.includes(date.slice(5))
  );
}

export function getBankBusinessDayOnOrAfter(date: JapanDate): JapanDate {
  return isBankBusinessDay(date) ? date : getBankBusinessDayOnOrAfter(addDays(date, 1));
}

export function addBankBusinessDays(date: JapanDate, dayCount: number): JapanDate {
  let result = date;
  for (let index = 0; index < dayCount; index += 1) {
    result = getBankBusinessDayOnOrAfter(addDays(result, 1));
  }
  return result;
}
