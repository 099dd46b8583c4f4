import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, FieldMessage, SheetHeader, Text } from '@/components/ui';
import '@/lib/i18n';

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['a field error', <FieldMessage key="field" error="Message" />],
  ['a danger banner', <Banner key="banner" tone="danger" message="Message" />],
  ["a sheet's title", <SheetHeader key="header" title="Message" onClose={jest.fn()} />],
])('announces %s when it appears', (_name, element) => {
  render(element);

  expect(getAnnouncements()).toEqual(['Message']);
});

it('does not announce an informative banner', () => {
  render(<Banner tone="info" message="Message" />);

  expect(getAnnouncements()).toEqual([]);
});

it('announces only the changes of a live text', () => {
  const { rerender } = render(<Text aria-live="polite">24°</Text>);

  rerender(<Text aria-live="polite">25°</Text>);

  expect(getAnnouncements()).toEqual(['25°']);
});
