import { getSerialKind, maskInstallKey, normalizeSerial } from './serials';

test.each([
  '00124b0029f3a1c7',
  ' 0x00124B0029F3A1C7\n',
  '00:12:4b:00:29:f3:a1:c7',
  '0012-4B00 29F3\u2013A1C7\u200b',
  '００124B0029F3A1C7',
])('normalizeSerial accepts %j', (text) => {
  expect(normalizeSerial(text)).toBe('00124B0029F3A1C7');
});

test.each([
  ['GWABCDEFGHIJKLMNOP2345', 'gateway'],
  ['00124B0029F3A1C7', 'device'],
  ['ABC', null],
  ['A'.repeat(65), null],
  ['HTTPS//EXAMPLE.COM', null],
])('getSerialKind(%s) is %s', (serial, expectedKind) => {
  expect(getSerialKind(serial)).toBe(expectedKind);
});

const INSTALL_KEY = '83FED3407A939723A5C639B26916D505C3B5';

const INSTALL_CODES = [
  `Z:00124B0029F3A1C7$I:${INSTALL_KEY}%G$M:Vendor`,
  `00124b0029f3a1c7|${INSTALL_KEY}`,
  ` |00124B0029F3A1C7|${INSTALL_KEY}|\n`,
  `G$M:69775$S:680S00003915$A:00124B0029F3A1C7$I:${INSTALL_KEY}`,
  `HUE:Z:${INSTALL_KEY} M:00124B0029F3A1C7 D:L3B A:1184`,
  `${'RB01SG'.padEnd(40, '0')}00124B0029F3A1C7DLK${INSTALL_KEY}`,
  `${'RB01SG'.padEnd(40, '0')}00124B0029F3A1C7DLK${INSTALL_KEY.slice(4)}`,
];

/** Returns a field's text after `text` is typed one character at a time. */
const typeMasked = (text) =>
  [...text].reduce((value, character) => maskInstallKey(value + character), '');

test.each(INSTALL_CODES)(
  'normalizeSerial returns only the address of the install code %j',
  (text) => {
    expect(normalizeSerial(text)).toBe('00124B0029F3A1C7');
  },
);

test('a Hue install code with a key and no address is not a serial', () => {
  expect(getSerialKind(normalizeSerial(`hue:z:${INSTALL_KEY}`))).toBeNull();
});

test.each(INSTALL_CODES)('typing the install code %j leaves no part of its key', (text) => {
  expect(typeMasked(text)).not.toMatch(/83FE|D340|C3B5/);
});

test.each(INSTALL_CODES)('the typed install code %j keeps its address', (text) => {
  expect(normalizeSerial(typeMasked(text))).toBe('00124B0029F3A1C7');
});

test('a Hue key is masked before its address is typed', () => {
  expect(maskInstallKey('HUE:Z:83FE')).toBe('HUE:Z:••••');
});

test('a serial of the maximum length is not masked', () => {
  expect(maskInstallKey('A'.repeat(64))).toBe('A'.repeat(64));
});
