import {applyDirectoryChanges} from './directoryPages';

const buildChange = (id: string, name = id) => ({
  clientId: id,
  entry: {id, name},
});
const buildPages = (count: number) =>
  applyDirectoryChanges(
    [],
    Array.from({length: count}, (_, index) => buildChange(`c${index}`)),
  );

test('new clients fill pages of 250', () => {
  expect(buildPages(600).map(page => page.length)).toEqual([250, 250, 100]);
});

test('a change replaces only its own page', () => {
  const pages = buildPages(600);

  const updatedPages = applyDirectoryChanges(pages, [
    buildChange('c300', 'Renamed'),
    buildChange('c1'),
  ]);

  expect(updatedPages.map((page, index) => page === pages[index])).toEqual([
    true,
    false,
    true,
  ]);
});

test('a deleted client is removed', () => {
  const updatedPages = applyDirectoryChanges(buildPages(2), [
    {clientId: 'c0', entry: null},
  ]);

  expect(updatedPages).toEqual([[{id: 'c1', name: 'c1'}]]);
});
