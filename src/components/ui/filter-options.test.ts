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

it('lists labels that start with the query first', () => {
  const options = [
    { value: 'lusaka', label: 'Lusaka' },
    { value: 'santiago', label: 'Santiago' },
  ];

  expect(filterOptions(options, 'sa').map(({ value }) => value)).toEqual(['santiago', 'lusaka']);
});
