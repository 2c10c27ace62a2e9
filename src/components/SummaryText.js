import { bindSummaryWords } from '../lib/lineBreaks';
import { AppText } from './AppText';

/** Text from joinLabels, with the line breaks of bindSummaryWords. */
export function SummaryText({ children: summary, ...textProps }) {
  return <AppText {...textProps}>{bindSummaryWords(summary)}</AppText>;
}
