import { filterOptions } from './filter-options';

const OPTIONS = [
  { value: 'sao-paulo', label: 'São Paulo', description: 'Brazil' },
  { value: 'ho-chi-minh', label: 'Ho Chi Minh', description: 'Vietnam', keywords: ['Asia/Saigon'] },
];

it.each([
  ['  ', ['sao-paulo', 'ho-chi-minh']],
  [' SAO ', ['sao-paulo']],
  ['Hồ Chí', ['ho-chi-minh']],
  ['vietnam minh', ['ho-chi-minh']],
  ['saigon', ['ho-chi-minh']],
  ['.*', []],
])('matches query "%s" to %j', (query, expectedValues) => {
  expect(filterOptions(OPTIONS, query).map(({ value }) => value)).toEqual(expectedValues);
});
