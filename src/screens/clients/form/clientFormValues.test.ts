import {buildClient} from '../../../../test/factories';
import {
  buildClientFormValues,
  createClientFormSchema,
  insertDateSlashes,
} from './clientFormValues';

function parseForm(fields: Record<string, string>, client = buildClient()) {
  return createClientFormSchema('2027-01-12').safeParse({
    ...buildClientFormValues(client),
    ...fields,
  });
}

test.each([
  ['phone', '07700 900123', '+447700900123'],
  ['phone', '+44 (0)7700 900123', '+447700900123'],
  ['phone', '0044 7700 900123', '+447700900123'],
  ['phone', '016977 2345', '+44169772345'],
  ['phone', '+33 6 12 34 56 78', '+33612345678'],
  ['phone', ' ', null],
  ['dob', '4/3/1985', '1985-03-04'],
  ['dob', '29.02.1984', '1984-02-29'],
  ['gp', '  ', null],
])('the %s %p is sent as %p', (name, text, expectedValue) => {
  expect(parseForm({[name]: text}).data).toHaveProperty(name, expectedValue);
});

test.each([
  ['name', ' '],
  ['phone', '07700 90012'],
  ['email', 'tom@'],
  ['dob', '29/02/1985'],
  ['dob', '24/03/85'],
  ['dob', '13/01/2027'],
])('the %s %p is refused', (name, text) => {
  expect(parseForm({[name]: text}).error?.issues).toMatchObject([
    {path: [name]},
  ]);
});

test('an unedited form gives back the stored phone and date of birth', () => {
  const details = {phone: '+447700900123', dob: '1985-03-04'};

  expect(parseForm({}, buildClient(details)).data).toMatchObject(details);
});

test.each([
  ['24', '24'],
  ['240', '24/0'],
  ['24/', '24/'],
  ['24/031', '24/03/1'],
  ['24031985', '24/03/1985'],
  ['24/0/1985', '24/0/1985'],
])('typing the date %p shows %p', (text, expectedText) => {
  expect(insertDateSlashes(text)).toBe(expectedText);
});
