import {useRef, useState} from 'react';
import {showErrorToast} from './toasts';

/** Runs `action` one press at a time, and shows an error that it does not handle as a toast. */
export function useAction(action: () => unknown) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action();
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runAction, isRunning};
}
