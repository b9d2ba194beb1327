import {configure} from '@testing-library/react-native';
import '../src/i18n';
import {setTimeZone} from '../src/utils/dates';

configure({asyncUtilTimeout: 5000});

// react-native-modal uses InteractionManager, which React Native deprecates. Other warnings show.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...parts);
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  setTimeZone('Europe/London');
});
