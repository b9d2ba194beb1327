import {useDeferredValue, type PropsWithChildren} from 'react';

/** Renders content that starts off screen once the rest of the screen has been drawn. */
export function DeferredContent({children}: PropsWithChildren) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
