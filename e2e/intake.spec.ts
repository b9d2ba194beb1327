import AxeBuilder from '@axe-core/playwright';
import {getVisibleText, openTab, pressButton, signIn} from './support/app';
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

test('acceptance check 10: intake link', async ({page, practice}) => {
  const {url} = await createIntakeForm(practice);
  await completeIntakeForm(page, url);

  await page.goto(url);

  await expect(
    page.getByText('This form has already been completed'),
  ).toBeVisible();
});

test('an emailed form comes back to the app with its alerts', async ({
  page,
  context,
  request,
  practice,
}) => {
  const email = `tom.${practice.id}@example.com`;
  await practice.createClient({email});
  await signIn(page, practice);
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

  test('a reload opens it empty on the first step', async ({page}) => {
    await completeAboutStep(page);
    page.on('dialog', dialog => dialog.accept());

    await page.reload();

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

for (const [width, colorScheme] of [
  [390, 'dark'],
  [1280, 'light'],
] as const) {
  test(`the intake pages have no axe violations at ${width} wide, ${colorScheme}`, async ({
    page,
    practice,
  }) => {
    await page.setViewportSize({width, height: 800});
    await page.emulateMedia({colorScheme});

    await visitIntakePages(page, practice, async name => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      expect(violations, name).toEqual([]);
    });
  });
}
