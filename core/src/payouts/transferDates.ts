import { addBankBusinessDays, getBankBusinessDayOnOrAfter } from '../calendar/bankCalendar';
import { addDays, type JapanDate, toJapanDate } from '../calendar/japanTime';

/** Returns the date that goes into a bank file issued on `issueDate`. */
export function getTransferDate(issueDate: JapanDate, leadDays: number): JapanDate {
  return addBankBusinessDays(getBankBusinessDayOnOrAfter(issueDate), leadDays);
}

/** Returns the transfer date of the first batch, as of `now`, that can include the request. */
export function getExpectedTransferDate(requestedAt: Date, now: Date, leadDays: number): JapanDate {
  const dueDate = addDays(toJapanDate(requestedAt), 1);
  const today = toJapanDate(now);
  return getTransferDate(dueDate > today ? dueDate : today, leadDays);
}
