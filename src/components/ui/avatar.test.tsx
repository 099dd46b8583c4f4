import { render, screen } from '@testing-library/react-native';

import { Avatar } from './avatar';

it.each([
  ['Alex Tan', 'AT'],
  ['  priya ', 'P'],
  ['Đặng Thị Ánh'.normalize('NFD'), 'ĐÁ'],
  ['𠮷田 花子', '𠮷花'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
