// A spreadsheet runs a cell such as "=1+1", and rewrites one such as "3/4" or "007". An apostrophe in front stops both.
// Text that only differs from those by apostrophes gets one too, so that taking one off always restores it.
const NOT_LITERAL = /^'*(?:[=+\-@\t\r]|[($€£]?\d[\d\s.,:/%)$€£eE+-]*$)/;

export const markLiteral = (text) => (NOT_LITERAL.test(text) ? `'${text}` : text);

export const unmarkLiteral = (cell) => (cell.startsWith("'") && NOT_LITERAL.test(cell) ? cell.slice(1) : cell);
