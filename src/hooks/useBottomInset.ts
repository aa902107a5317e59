import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { useIsTabScreen } from './useIsTabScreen';

/** The bottom padding that keeps scrolled content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  const tabBarSpace = useIsTabScreen() ? sizes.tabBar + sizes.tabBarMargin : 0;
  return useSafeAreaInsets().bottom + tabBarSpace + spacing.lg;
}
