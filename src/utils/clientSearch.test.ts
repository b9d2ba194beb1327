import {buildDirectoryEntry} from '../../test/factories';
import {
  buildClientIndex,
  findLikelyDuplicates,
  searchClients,
} from './clientSearch';

const SIAN = 'Siân O’Dwyer-Rees';
const index = buildClientIndex(
  [
    {name: 'Zoë Hart', email: 'runner88@gmail.com'},
    {name: SIAN, phone: '+447700900123', email: 'sian@example.com'},
    {name: 'Łukasz Nowak', phone: '+48512345678'},
    {name: 'émile Archer'},
    {name: '王小明'},
  ].map((fields, position) =>
    buildDirectoryEntry({id: String(position), ...fields}),
  ),
);

const listMatchingNames = (query: string) =>
  searchClients(index, query).map(({entry}) => entry.name);

test('the index is alphabetical whatever the case and accents', () => {
  expect(index.map(({entry}) => entry.name)).toEqual([
    'émile Archer',
    'Łukasz Nowak',
    SIAN,
    'Zoë Hart',
    '王小明',
  ]);
});

test.each([
  "o'dwyer",
  'odwyer',
  'sian',
  'SIÂN',
  'rees sian',
  'dwyer-rees',
  '07700 900123',
  '07700',
  '900 123',
  '+44 (0)7700 900123',
  '0044 7700 900123',
  'Sian@Example.com',
])('searching for %p finds the name as it was typed', query => {
  expect(listMatchingNames(query)).toEqual([SIAN]);
});

test.each([
  ['lukasz', ['Łukasz Nowak']],
  ['+48 512', ['Łukasz Nowak']],
  ['0048 512', ['Łukasz Nowak']],
  ['小明', ['王小明']],
  ['runner', ['Zoë Hart']],
  ['@gmail', ['Zoë Hart']],
  ['mail', []],
  ['.*', []],
])('searching for %p finds %p', (query, expectedNames) => {
  expect(listMatchingNames(query)).toEqual(expectedNames);
});

test('a match at the start of a name precedes a match inside one', () => {
  expect(listMatchingNames('h')).toEqual(['Zoë Hart', 'émile Archer']);
});

test.each([
  ['name', {name: "sian o'dwyer rees"}],
  ['phone', {phone: '+447700900123'}],
  ['email', {email: 'sian@example.com'}],
])(
  'a client with the same %s is a likely duplicate',
  (sharedDetail, fields) => {
    const client = {name: 'Huw Rees', phone: null, email: null, ...fields};

    expect(findLikelyDuplicates(index, client)).toMatchObject([
      {entry: {name: SIAN}, sharedDetail},
    ]);
  },
);

test('a client is not a duplicate of their own entry', () => {
  expect(findLikelyDuplicates(index, index[0].entry)).toEqual([]);
});
