import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { hi } from 'date-fns/locale/hi';
import { ta } from 'date-fns/locale/ta';

const DATE_LOCALES = { en: enGB, ta, hi };

/** Returns the local day of the ISO 8601 `timestamp` in `language`, such as "9 Jan 2027". */
export function formatDate(timestamp, language) {
  return format(new Date(timestamp), 'd MMM y', { locale: DATE_LOCALES[language] });
}
