import { useState } from 'react';
import { AuthScreen, Button } from '../../../components';
import { useAppServices } from '../../../context/AppContext';
import type { AuthScreenProps } from '../../../navigation/types';
import type { Session } from '../../../services/SessionManager';
import { MembershipList } from '../components/MembershipList';
import { CodeForm } from './components/CodeForm';

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>) {
  const { contact } = route.params;
  const { sessionManager } = useAppServices();
  // Undefined until the code is verified; null when the contact has no membership.
  const [session, setSession] = useState<Session | null>();

  async function handleVerified(verifiedSession: Session | null) {
    if (verifiedSession?.memberships.length === 1) {
      await sessionManager.saveSession(verifiedSession);
    } else {
      setSession(verifiedSession);
    }
  }

  if (session === null) {
    return (
      <AuthScreen
        title="Not enrolled at any institute."
        message={`No institute has ${contact} on its list. Ask your institute’s office to add you, or try another email or phone number.`}
      >
        <Button label="Use another email or phone" onPress={navigation.goBack} />
      </AuthScreen>
    );
  }
  if (session) {
    return (
      <AuthScreen title="Choose your institute" message="You can switch later, under More.">
        <MembershipList session={session} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title="Enter your code"
      message={`We sent a 6-digit code to ${contact}. It works for 10 minutes.`}
    >
      <CodeForm contact={contact} onVerified={handleVerified} onChangeContact={navigation.goBack} />
    </AuthScreen>
  );
}
