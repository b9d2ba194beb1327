import {configure} from '@testing-library/react-native';
import '../src/i18n';
import {setTimeZone} from '../src/utils/dates';

configure({asyncUtilTimeout: 5000});

beforeEach(() => {
  jest.useFakeTimers();
  setTimeZone('Europe/London');
});
