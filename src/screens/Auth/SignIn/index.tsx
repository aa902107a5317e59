import Smartphone from 'lucide-react-native/icons/smartphone';
import * as v from 'valibot';
import { useAuthApi } from '../../../api/auth';
import { getCodeMessage } from '../../../api/errorMessages';
import { AuthScreen, Button, FormTextField, Notice } from '../../../components';
import { useAppServices } from '../../../context/AppContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useStore } from '../../../hooks/useStore';
import type { AuthScreenProps } from '../../../navigation/types';
import { requireText } from '../../../utils/formSchemas';

const schema = v.object({ contact: requireText('Enter your email or phone number.') });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const authApi = useAuthApi();
  const sessionState = useStore(useAppServices().sessionManager.store);
  const { control, formState, createSubmitHandler } = useAppForm(schema, { contact: '' });
  const requestError = formState.errors.root?.message;

  const sendCode = createSubmitHandler(async ({ contact }) => {
    await authApi.requestCode(contact);
    navigation.navigate('VerifyCode', { contact });
  });

  return (
    <AuthScreen
      title="Sign in"
      message="Use the email or phone number you gave your institute. We’ll send you a 6-digit code."
    >
      {sessionState.status === 'signedOut' && sessionState.errorCode && (
        <Notice message={getCodeMessage(sessionState.errorCode)} />
      )}
      <FormTextField
        control={control}
        name="contact"
        label="Email or phone number"
        icon={Smartphone}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      {requestError && <Notice tone="danger" message={requestError} />}
      <Button
        label={requestError ? 'Try again' : 'Send code'}
        isBusy={formState.isSubmitting}
        onPress={sendCode}
      />
    </AuthScreen>
  );
}
