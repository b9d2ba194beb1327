import {buildDirectoryEntry} from '../../../../test/factories';
import {buildClientIndex} from '../../../utils/clientSearch';
import {describeVisits} from './describeVisits';
import {selectClients} from './filters';
import {groupByInitial} from './sections';

const TODAY = '2027-01-12';
const LAST_SUMMER = '2026-07-01T10:00:00Z';
const index = buildClientIndex(
  [
    {name: 'Recent', lastVisitAt: '2026-12-20T10:00:00Z'},
    {name: 'Lapsed', lastVisitAt: LAST_SUMMER},
    {
      name: 'Rebooked',
      lastVisitAt: LAST_SUMMER,
      nextVisitAt: '2027-01-14T09:30:00Z',
    },
    {name: 'Missed', nextVisitAt: '2027-01-11T09:30:00Z'},
    {name: 'Moved away', lastVisitAt: LAST_SUMMER, archivedAt: LAST_SUMMER},
  ].map(buildDirectoryEntry),
);

test.each([
  ['all', '', ['Lapsed', 'Missed', 'Rebooked', 'Recent']],
  ['bookedIn', '', ['Rebooked']],
  ['notSeenLately', '', ['Lapsed']],
  ['archived', '', ['Moved away']],
  ['all', 'moved', ['Moved away']],
  ['bookedIn', 'lapsed', []],
] as const)(
  'the filter %p with the search %p selects %p',
  (filter, searchText, expectedNames) => {
    const clients = selectClients(index, filter, searchText, TODAY);

    expect(clients.map(({entry}) => entry.name)).toEqual(expectedNames);
  },
);

test('accented initials join their letter, and other initials come last', () => {
  const names = ['Ольга', 'Émile', '3 Peaks team', 'Eve'];

  const sections = groupByInitial(
    buildClientIndex(names.map(name => buildDirectoryEntry({name}))),
  );

  expect(sections).toMatchObject([
    {title: 'E', entries: [{name: 'Émile'}, {name: 'Eve'}]},
    {title: '#', entries: [{name: '3 Peaks team'}, {name: 'Ольга'}]},
  ]);
});

test.each([
  [{}, 'No visits yet'],
  [{nextVisitAt: '2027-01-12T16:00:00Z'}, 'Next: today, 16:00'],
  [{nextVisitAt: '2027-04-01T08:30:00Z'}, 'Next: Thu 1 Apr, 09:30'],
  [{lastVisitAt: '2027-01-12T08:00:00Z'}, 'Last visit today'],
  [{lastVisitAt: '2027-01-11T23:00:00Z'}, 'Last visit yesterday'],
  [{lastVisitAt: '2026-12-30T10:00:00Z'}, 'Last visit 13 days ago'],
  [{lastVisitAt: '2026-12-22T10:00:00Z'}, 'Last visit 3 weeks ago'],
  [{lastVisitAt: '2024-10-01T10:00:00Z'}, 'Last visit 2 years ago'],
  [
    {lastVisitAt: LAST_SUMMER, nextVisitAt: '2027-01-11T10:00:00Z'},
    'Last visit 6 months ago',
  ],
])('the visits %p read %p', (fields, expectedText) => {
  expect(describeVisits(buildDirectoryEntry(fields), TODAY)).toBe(expectedText);
});
