/**
 * A fault in phrase text. `code` names its message in the locale files, and `details` holds that
 * message's values, such as `{ text, lineNumber, columnNumber }`.
 */
export class PhraseTextError extends Error {
  constructor(code, details = {}) {
    super(`Invalid phrase text: ${code} ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}
