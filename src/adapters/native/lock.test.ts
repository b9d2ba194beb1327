import {NativeModules} from 'react-native';
import {biometrics} from './lock';

jest.mock('./specs/NativeHandspan', () => ({}));
jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: {
      isSensorAvailable: jest.fn(),
      simplePrompt: jest.fn(),
    },
  },
}));

const {isSensorAvailable, simplePrompt} = NativeModules.ReactNativeBiometrics;

test.each([
  [{available: true, biometryType: 'FaceID'}, 'faceId'],
  [{available: true, biometryType: 'Biometrics'}, 'biometrics'],
  [{available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED'}, null],
])('the sensor result %j gives the type %s', async (result, expectedType) => {
  isSensorAvailable.mockResolvedValue(result);

  expect(await biometrics.getBiometryType()).toBe(expectedType);
});

test.each([
  ['verified', () => Promise.resolve({success: true})],
  ['cancelled', () => Promise.resolve({success: false})],
  ['failed', () => Promise.reject(new Error('Too many attempts'))],
])('a prompt can end as %s', async (expectedResult, showPrompt) => {
  simplePrompt.mockImplementation(showPrompt);

  expect(await biometrics.verifyBiometrics('Unlock')).toBe(expectedResult);
});
