import { bindSummaryWords } from '../lib/lineBreaks';
import { AppText } from './AppText';

/** Text from joinLabels that wraps only between its parts or words. */
export function SummaryText({ children: summary, ...textProps }) {
  return <AppText {...textProps}>{bindSummaryWords(summary)}</AppText>;
}
