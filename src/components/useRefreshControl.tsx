import {RefreshControl} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useAction} from './useAction';

/** Returns a scroll view's `refreshControl`, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const {colors} = useTheme();
  const {runAction, isRunning} = useAction(() => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        colors={[colors.header]}
        tintColor={colors.primary}
      />
    )
  );
}
