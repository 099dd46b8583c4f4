const MAX_EMAIL_LENGTH = 254;

// Mirrors Django's EmailValidator, because one rejected address fails the whole batch.
const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const DOMAIN_LABEL = '(?!-)[a-z0-9\\u00a1-\\uffff-]{1,63}(?<!-)';
const TOP_LEVEL_DOMAIN = '([a-z\\u00a1-\\uffff]{2,63}|xn--[a-z0-9]{1,59})';
const EMAIL_PATTERN = new RegExp(`^${ATOM}(\\.${ATOM})*@(${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`);

/** Matches `Kim Lee <address>`, `Lee, Kim <address>` and `"any text" <address>`. */
const NAMED_ADDRESS_PATTERN =
  /(?<=^|[\s,;>])(?:"[^"\n]*"\s*|(?:[^@.,;<>\n]+,)?[^@,;<>\n]*)<([^<>]+)>/g;
const SEPARATOR_PATTERN = /[\s,;]+/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e]/g;
/** Matches a `mailto:` prefix, enclosing quotes or parentheses, and a trailing full stop. */
const AFFIX_PATTERN = /^["'(]*(mailto:)?|["').]+$/gi;

type EmailList = {
  /** Lower-case and unique, in input order. */
  emails: string[];
  invalidEntries: string[];
};

function isValidEmail(entry: string): boolean {
  return entry.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(entry.toLowerCase());
}

/** Extracts the addresses from `text`, typed or pasted from a mail client or a spreadsheet. */
export function parseEmailList(text: string): EmailList {
  const entries = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(NAMED_ADDRESS_PATTERN, ' $1 ')
    .split(SEPARATOR_PATTERN)
    .map((entry) => entry.replace(AFFIX_PATTERN, ''))
    .filter(Boolean);

  return {
    emails: [...new Set(entries.filter(isValidEmail).map((email) => email.toLowerCase()))],
    invalidEntries: entries.filter((entry) => !isValidEmail(entry)),
  };
}
