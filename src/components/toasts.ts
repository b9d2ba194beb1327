import Toast from 'react-native-toast-message';
import {getErrorMessage} from '../api/errors';

const ERROR_VISIBILITY_MS = 6000;

export function showToast(message: string): void {
  Toast.show({type: 'success', text1: message});
}

export function showErrorToast(error: unknown): void {
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}
