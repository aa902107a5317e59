import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useAppServices } from '../context/AppContext';
import { MemberProvider } from '../context/MemberProvider';
import { useStore } from '../hooks/useStore';
import { colors } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const state = useStore(useAppServices().sessionManager.store);
  switch (state.status) {
    case 'restoring':
      // The splash screen is still showing.
      return null;
    case 'signedOut':
      return (
        <NavigationContainer theme={THEME}>
          <AuthNavigator />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <MemberProvider key={state.session.member.id} session={state.session}>
          <NavigationContainer theme={THEME} initialState={initialState}>
            <MemberNavigator />
          </NavigationContainer>
        </MemberProvider>
      );
  }
}
