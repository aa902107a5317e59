import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../screens/Auth/SignIn';
import { VerifyCodeScreen } from '../screens/Auth/VerifyCode';
import type { AuthParamList } from './types';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}
