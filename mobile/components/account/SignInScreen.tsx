import { useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Page } from '@/components/navigation/Page';
import { clearAccountTraces } from '@/services/accountTraces';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { SPACE } from '@/constants/metrics';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { EmailField, PasswordField } from './AccountFields';
import { PrivacyNote } from './PrivacyNote';
import { typedEmail } from './typedEmail';
import { useServerCall } from './useServerCall';
import { Welcome } from './Welcome';

export function SignInScreen(): ReactNode {
  const router = useRouter();
  const { signIn, register, endedFor } = useSession();
  const [isNew, setIsNew] = useState(false);
  const [email, setEmail] = useState(endedFor ?? '');
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);
  const call = useServerCall(['email', 'password']);
  const { showFailure } = useToaster();
  // Sign-out, deletion and a 401 all end here.
  useEffect(() => void clearAccountTraces().catch(showFailure), [showFailure]);

  const submit = (): Promise<void> => call.run(() => (isNew ? register : signIn)({ email, password }));
  const switchForm = (): void => {
    call.clear();
    setIsNew(!isNew);
  };
  const openReset = (): void => {
    typedEmail.set(email);
    router.push('/reset-password');
  };
  return (
    <Page>
      <Column gap="md" style={styles.form}>
        <Welcome
          tagline={isNew ? 'Create your account.' : 'Your private diary of meals, shifts and sleep.'}
        />
        {endedFor !== null && !isNew && (
          <Banner text="You were signed out. Sign in again, and anything that was waiting will be sent." />
        )}
        <EmailField
          value={email}
          onChangeText={setEmail}
          error={call.errorAt('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <PasswordField
          ref={passwordField}
          isNew={isNew}
          value={password}
          onChangeText={setPassword}
          error={call.errorAt('password')}
          onSubmitEditing={submit}
        />
        {isNew && <PrivacyNote />}
        {call.problem !== undefined && <Banner tone="error" text={call.problem} />}
        <Column>
          <Button label={isNew ? 'Create account' : 'Sign in'} busy={call.busy} onPress={submit} />
          <Button
            kind={isNew ? 'link' : 'partner'}
            label={isNew ? 'I already have an account' : 'Register'}
            onPress={switchForm}
          />
          {!isNew && <Button kind="link" label="Forgot password?" onPress={openReset} />}
        </Column>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
