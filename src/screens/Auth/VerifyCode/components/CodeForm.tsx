import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useAuthApi } from '../../../../api/auth';
import { Button, FormTextField, Notice, Row, TextButton } from '../../../../components';
import { useAppForm } from '../../../../hooks/useAppForm';
import type { Session } from '../../../../services/SessionManager';
import { fonts } from '../../../../theme';
import { ResendButton } from './ResendButton';

const CODE_PATTERN = /^\d{6}$/;
const schema = v.object({
  code: v.pipe(v.string(), v.trim(), v.regex(CODE_PATTERN, 'Enter all 6 digits.')),
});

interface Props {
  contact: string;
  onVerified(session: Session | null): Promise<void>;
  onChangeContact(): void;
}

export function CodeForm({ contact, onVerified, onChangeContact }: Props) {
  const authApi = useAuthApi();
  const { control, formState, createSubmitHandler } = useAppForm(schema, { code: '' });
  const requestError = formState.errors.root?.message;
  const verifyCode = createSubmitHandler(async ({ code }) =>
    onVerified(await authApi.verifyCode(contact, code)),
  );

  function verifyWhenComplete(code: string) {
    if (CODE_PATTERN.test(code.trim()) && !formState.isSubmitting) {
      verifyCode();
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="6-digit code"
        isLabelHidden
        placeholder="––––––"
        autoFocus
        inputMode="numeric"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        onChangeText={verifyWhenComplete}
        style={styles.code}
      />
      {requestError && <Notice tone="danger" message={requestError} />}
      <Button
        label={requestError ? 'Try again' : 'Sign in'}
        isBusy={formState.isSubmitting}
        onPress={verifyCode}
      />
      <Row justify="space-between" canWrap>
        <TextButton label="Change email or phone" onPress={onChangeContact} />
        <ResendButton contact={contact} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: fonts.bold,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
