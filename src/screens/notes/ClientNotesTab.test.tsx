import {screen} from '@testing-library/react-native';
import {CLIENT_ID} from '../../../test/factories';
import {
  addEarlierNote,
  createPhoneWithVisit,
  openScreen,
} from '../../../test/notes';
import {fillField, launchSignedInApp} from '../../../test/renderApp';

test.each([
  ['CAFE tennis', ['15 Dec 2026']],
  ['left calf', ['15 Dec 2026']],
  ['settled', ['15 Dec 2026']],
  ['ache', ['12 Jan 2027', '15 Dec 2026']],
  ['elbow', []],
])('searching for %j lists the notes of %j', async (query, expectedDates) => {
  const phone = createPhoneWithVisit({subjective: 'Dull ache'});
  addEarlierNote(phone, {
    subjective: 'Ache after tennis',
    plan: 'Walk to the café',
    bodyAreas: ['left_calf'],
    addenda: [{text: 'Soreness settled', at: '2026-12-16T10:00:00Z'}],
  });
  await launchSignedInApp(phone);
  await openScreen('ClientDetail', {clientId: CLIENT_ID, tab: 'notes'});

  fillField('Search notes', query);

  expect(
    screen.queryAllByText(/^\d+ \w+ 202\d$/).map(date => date.props.children),
  ).toEqual(expectedDates);
});
