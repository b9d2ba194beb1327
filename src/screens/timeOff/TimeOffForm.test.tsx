import {fireEvent, screen} from '@testing-library/react-native';
import {buildBusyBlock} from '../../../test/factories';
import {createFakePhone} from '../../../test/fakePhone';
import {pressControl} from '../../../test/renderApp';
import {openCalendar, serveBusyBlocks} from '../../../test/scheduling';

async function openBlock(fields: Parameters<typeof buildBusyBlock>[0] = {}) {
  const phone = createFakePhone();
  const block = buildBusyBlock({label: 'Course', ...fields});
  serveBusyBlocks(phone, [block]);
  phone.server.addRoute('PATCH /busy-blocks/:id', () => block);
  await openCalendar(phone);
  await pressControl(/^Course, /);
  return phone.server;
}

test('all-day time off ends at the local midnight after its last day', async () => {
  const server = await openBlock();

  await pressControl('All day', 'switch');
  fireEvent.changeText(screen.getByLabelText('Last day'), '2027-03-29');
  await pressControl('Save');

  expect(server.listRequests('PATCH /busy-blocks/b1')[0].body).toEqual({
    start: '2027-01-12T00:00:00.000Z',
    end: '2027-03-29T23:00:00.000Z',
    label: 'Course',
  });
});

test('moving the first day keeps the number of days', async () => {
  await openBlock({start: '2027-01-12T00:00:00Z', end: '2027-01-15T00:00:00Z'});

  fireEvent.changeText(screen.getByLabelText('First day'), '2027-02-01');

  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2027-02-03');
});

test('moving the start time keeps the length', async () => {
  await openBlock();

  fireEvent.changeText(screen.getByLabelText('From'), '15:30');

  expect(screen.getByLabelText('Until')).toHaveDisplayValue('16:30');
});

test('an end before the start is refused beside the field', async () => {
  await openBlock();

  fireEvent.changeText(screen.getByLabelText('Until'), '11:00');
  await pressControl('Save');

  expect(screen.getByText('The end must be after the start.')).toBeVisible();
});

test('leaving with a changed time asks first', async () => {
  await openBlock();

  fireEvent.changeText(screen.getByLabelText('Until'), '14:00');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
