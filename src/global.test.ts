import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'card', 'raised', 'fill', 'glow-left', 'glow-right'];
const TONES = ['success', 'warning', 'info', 'secondary', 'danger'];

const TEXT_PAIRS = [
  ...[...SURFACES, 'success-surface', 'warning-surface', 'danger-surface'].flatMap((surface) => [
    ['foreground', surface],
    ['muted', surface],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-surface`],
    [tone, 'card'],
    [tone, 'background'],
  ]),
  ['foreground', 'lit'],
  ['foreground', 'fill-strong'],
  ['inverse', 'foreground'],
  ['on-alarm', 'alarm'],
  ['on-primary', 'primary'],
  ['on-dimmer', 'dimmer-start'],
  ['on-dimmer', 'dimmer-end'],
];

function readThemeColors(theme) {
  const css = readFileSync(join(__dirname, 'global.css'), 'utf8');
  const [block] = css.match(new RegExp(`@variant ${theme} {[^}]+}`));

  return Object.fromEntries(
    [...block.matchAll(/--color-([\w-]+): #(\w{6});/g)].map(([, name, hex]) => [name, hex]),
  );
}

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/../g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('declares the same tokens in both themes', () => {
  expect(Object.keys(readThemeColors('dark'))).toEqual(Object.keys(readThemeColors('light')));
});

describe.each(['light', 'dark'])('%s theme', (theme) => {
  const colors = readThemeColors(theme);

  it.each(TEXT_PAIRS)('keeps 4.5:1 contrast for %s text on %s', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
