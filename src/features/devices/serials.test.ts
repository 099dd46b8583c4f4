import { getSerialKind, normalizeSerial } from './serials';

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
