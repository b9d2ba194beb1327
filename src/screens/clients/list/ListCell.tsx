import {useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * Passes each layout event to the cell's current handler. An event can arrive after a search has
 * shortened the list, and FlashList's earlier handler then throws on its out-of-range index.
 */
export function ListCell({onLayout, ...props}: ViewProps) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...props} onLayout={event => currentHandler.current?.(event)} />
  );
}
