import {
  getVisibleText,
  pressButton,
  setAppStatus,
  signIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

test('lock', async ({page, practice}) => {
  await practice.patch('/account', {lockEnabled: true});
  await signIn(page, practice);
  await page.evaluate(() => {
    window.handspan.biometrics.biometricResult = 'cancelled';
  });
  await setAppStatus(page, 'background');
  await captureScreen(page, 'launch');
  await page.clock.fastForward('06:00');
  await setAppStatus(page, 'active');
  await getVisibleText(page, 'Unlock with Face ID').waitFor();
  await captureScreen(page, 'lock');

  await page.evaluate(() => {
    window.handspan.biometrics.biometricResult = 'failed';
  });
  await pressButton(page, 'Unlock with Face ID');
  await captureScreen(page, 'lock-not-recognised');

  await pressButton(page, 'Unlock with Face ID');
  await pressButton(page, 'Unlock with Face ID');
  await getVisibleText(page, 'Too many attempts').waitFor();
  await captureScreen(page, 'lock-passcode-required');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'lock-sign-out');
});
