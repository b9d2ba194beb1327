import {useEffect, useState} from 'react';
import type {BiometryType} from '../../adapters/lock';
import {useAdapters} from '../../context/AdaptersContext';

/** Null if none is enrolled, and undefined until known. It follows the phone's settings. */
export function useBiometryType(): BiometryType | null | undefined {
  const {appState, biometrics} = useAdapters();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  useEffect(() => {
    const readType = () => biometrics.getBiometryType().then(setBiometryType);
    readType();
    return appState.subscribe(status => status === 'active' && readType());
  }, [appState, biometrics]);

  return biometryType;
}
