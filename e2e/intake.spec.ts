import {expectNoAxeViolations} from './support/accessibility';
import {
  getVisibleText,
  openAppointment,
  openTab,
  pressButton,
  setAppStatus,
  signIn,
} from './support/app';
import {chooseClientList} from './support/clientImport';
import {openClient} from './support/clients';
import {expect, test} from './support/fixtures';
import {
  completeAboutStep,
  completeIntakeForm,
  createIntakeForm,
  fillInUntilConsent,
  getOption,
  giveConsent,
  sendForm,
  visitIntakePages,
  waitForEmailedLink,
} from './support/intake';
import {exportNote, getNoteField} from './support/notes';
import {openSetting} from './support/settings';

test('acceptance check 10: intake link', async ({page, practice}) => {
  const {url} = await createIntakeForm(practice);
  await completeIntakeForm(page, url);

  await page.goto(url);

  await expect(
    page.getByText('This form has already been completed'),
  ).toBeVisible();
});

test('an imported client’s emailed form alerts the session, whose note is signed and exported', async ({
  page,
  context,
  request,
  practice,
}) => {
  const email = `tom.${practice.id}@example.com`;
  await signIn(page, practice);

  await test.step('import the client', async () => {
    await openSetting(page, 'Import clients');
    await chooseClientList(page, ['Name,Email', `Tom Whitfield,${email}`]);
    await pressButton(page, 'Import 1 client');
    await pressButton(page, 'View clients');
  });

  await test.step('complete the emailed form', async () => {
    await openClient(page, 'Tom Whitfield');
    await openTab(page, 'Intake');
    await pressButton(page, 'Send intake form');
    await pressButton(page, 'Email the form');
    const clientPage = await context.newPage();
    await completeIntakeForm(
      clientPage,
      await waitForEmailedLink(request, email),
    );
    await clientPage.close();
    await pressButton(page, /Completed 12 Jan 2027/);
    await expect(getVisibleText(page, 'Check first · apixaban')).toBeVisible();
    await expect(getVisibleText(page, /^Allergy: nut oils$/)).toBeVisible();
  });

  await test.step('see the alerts in Live Session', async () => {
    const [client] = (await practice.get('/clients')).items;
    await openAppointment(
      page,
      await practice.createAppointment({clientId: client.id}),
    );
    await setAppStatus(page, 'active');
    await pressButton(page, 'Start session');
    await page.getByRole('button', {name: 'Minimise session'}).waitFor();
    await expect(getVisibleText(page, 'Allergy: nut oils')).toBeVisible();
    await expect(getVisibleText(page, 'apixaban')).toBeVisible();
  });

  await test.step('sign the note', async () => {
    await pressButton(page, 'Complete');
    await getNoteField(page, 'Objective').fill('Light pressure only');
    await pressButton(page, 'Sign');
    await pressButton(page, 'Sign note');
    await page.getByRole('heading', {name: 'Take payment'}).waitFor();
    await pressButton(page, 'Back');
  });

  await test.step('export the note', async () => {
    await pressButton(page, /SOAP note/);
    await expect(getVisibleText(page, 'Light pressure only')).toBeVisible();
    const {filename, content} = await exportNote(page);
    expect(filename).toBe('SOAP note Tom Whitfield 12 Jan 2027.pdf');
    expect(content).toMatch(/^%PDF-/);
  });
});

test.describe('the client’s form', () => {
  test.beforeEach(async ({page, practice}) => {
    await page.goto((await createIntakeForm(practice)).url);
  });

  test('without consent it shows a field error and can still be sent', async ({
    page,
  }) => {
    await fillInUntilConsent(page);

    await pressButton(page, 'Send form');

    await expect(
      page.getByText('Tick this box to consent to treatment.'),
    ).toBeVisible();
    await expect(page.getByText('Yes: apixaban')).toBeVisible();
    await giveConsent(page);
    await sendForm(page);
  });

  test('the browser’s Back and Forward buttons keep the answers', async ({
    page,
  }) => {
    await completeAboutStep(page);
    await getOption(page, 'Diabetes', 'Yes').check();

    await page.goBack();
    await expect(page.getByLabel('What brings you in?')).toBeVisible();
    await page.goForward();

    await expect(getOption(page, 'Diabetes', 'Yes')).toBeChecked();
  });

  test('a reload needs more than a pull, asks first, and opens it empty', async ({
    page,
  }) => {
    await completeAboutStep(page);
    const dialogTypes: string[] = [];
    page.on('dialog', dialog => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });

    await page.reload();

    await expect(page.locator('html')).toHaveCSS(
      'overscroll-behavior-y',
      'none',
    );
    expect(dialogTypes).toEqual(['beforeunload']);
    await expect(
      page.getByRole('textbox', {name: 'What brings you in?'}),
    ).toBeEmpty();
  });

  test('it can be sent again after a dropped connection', async ({
    page,
    context,
  }) => {
    await fillInUntilConsent(page);
    await giveConsent(page);
    await context.setOffline(true);

    await pressButton(page, 'Send form');

    await expect(page.getByRole('alert')).toContainText(
      'Your answers are still here',
    );
    await context.setOffline(false);
    await sendForm(page);
  });

  test('an answer that the server refuses is shown on its step', async ({
    page,
  }) => {
    const phoneInput = page.getByLabel('Emergency contact’s phone');
    await phoneInput.fill('07700 90012');
    await fillInUntilConsent(page);
    await giveConsent(page);

    await pressButton(page, 'Send form');

    await expect(phoneInput).toBeFocused();
    await phoneInput.fill('07700 900123');
    await pressButton(page, 'Back to review');
    await sendForm(page);
  });

  test('after sending, the Back button reveals no answers', async ({page}) => {
    await fillInUntilConsent(page);
    await giveConsent(page);
    await sendForm(page);

    await page.goBack();

    await expect(
      page.getByText('This form has already been completed'),
    ).toBeVisible();
  });

  test('the keyboard alone moves through fields, steps and options', async ({
    page,
  }) => {
    await page.keyboard.press('Tab');
    await page.keyboard.type('27\n3\n1972\nSurveyor\n\nStiff shoulder');
    await page.getByRole('button', {name: 'Continue'}).press('Enter');

    await page.keyboard.press('Tab');
    await page.keyboard.press('ArrowRight');

    await expect(getOption(page, 'A fever', 'No')).toBeChecked();
  });
});

test('the intake pages have no axe violations on a phone or a desktop, light or dark', async ({
  page,
  practice,
}) => {
  await visitIntakePages(page, practice, name =>
    expectNoAxeViolations(page, name),
  );
});
