import {View, type ViewProps} from 'react-native';

/**
 * A FlashList cell without its layout handler, which throws if an event arrives after a search has
 * shortened the list. A row changes size only when the list renders, and the list measures it then.
 */
export function ListCell(props: ViewProps) {
  return <View {...props} onLayout={undefined} />;
}
