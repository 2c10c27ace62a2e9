import { AppText } from './AppText';

/** Text from joinLabels that never wraps before a separator, or between a number and the words beside it. */
export function SummaryText({ children: summary, ...textProps }) {
  return (
    <AppText {...textProps}>
      {summary
        .replace(/ ·/g, '\u00a0·')
        .replace(/([\d¼½¾⅓⅔]\S*) /g, '$1\u00a0')
        .replace(/([^·]) (\d)/g, '$1\u00a0$2')}
    </AppText>
  );
}
