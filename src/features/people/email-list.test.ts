import { parseEmailList } from '@/features/people/email-list';

it.each([
  ['commas', 'kim@example.com,rosa@example.com'],
  ['semicolons', 'kim@example.com; rosa@example.com;'],
  ['line breaks', '\r\nkim@example.com\r\n\r\nrosa@example.com\r\n'],
  ['spaces and tabs', ' kim@example.com \t\u00a0rosa@example.com'],
  ['a full-width comma', 'kim@example.com，rosa@example.com'],
  ['duplicates in any case', 'Kim@Example.com ROSA@example.com kim@example.com'],
  ['display names', 'Kim Lee <kim@example.com>, Rosa M. Nguyễn <rosa@example.com>'],
  ['quoted names', '"Lee, Kim @ HR" <kim@example.com>, "Rosa" <rosa@example.com>'],
  ['unquoted "Last, First" names', 'Lee, Kim <kim@example.com>; Santos, Rosa <rosa@example.com>'],
  ['a bare address before a named one', 'kim@example.com Rosa Santos <rosa@example.com>'],
  ['mailto links, quotes and a full stop', 'mailto:kim@example.com, "rosa@example.com".'],
  ['invisible characters', '\u202akim@example.com\u202c rosa@example.com\u200b'],
])('parses a list with %s', (_description, text) => {
  expect(parseEmailList(text)).toEqual({
    emails: ['kim@example.com', 'rosa@example.com'],
    invalidEntries: [],
  });
});

it.each(["o'brien+door@mail.example.co.uk", 'r&d@example.com', 'kim@bücher.de'])(
  'accepts %s',
  (email) => {
    expect(parseEmailList(email).emails).toEqual([email]);
  },
);

it.each([
  'Kim.example.com',
  'kim@example',
  'kim@example.c',
  'kim@@example.com',
  'kim..lee@example.com',
  'kim@-example.com',
  'kim@example.comrosa@example.com',
])('reports %s as typed, even before a display name', (entry) => {
  expect(parseEmailList(`${entry}, Tom Becker <tom@example.com>`)).toEqual({
    emails: ['tom@example.com'],
    invalidEntries: [entry],
  });
});
