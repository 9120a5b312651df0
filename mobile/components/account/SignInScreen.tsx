import { useLocalSearchParams, useRouter } from 'expo-router';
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
import { serverAddress } from '@/sync/api/serverAddress';
import { CodeField, EmailField, PasswordField } from './AccountFields';
import { PrivacyNote } from './PrivacyNote';
import { typedEmail } from './typedEmail';
import { useServerCall } from './useServerCall';
import { Welcome } from './Welcome';

/** On its own machine, the server normally asks for no join code. */
const OWN_MACHINE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

/** A join link can arrive while the app is open, and then starts the form afresh. */
export function SignInScreen(): ReactNode {
  const [linkedCode] = [useLocalSearchParams().join].flat();
  return <SignInForm key={linkedCode} linkedCode={linkedCode} />;
}

function SignInForm({ linkedCode }: { linkedCode: string | undefined }): ReactNode {
  const router = useRouter();
  const { signIn, register, endedFor, endedNotice } = useSession();
  const [isNew, setIsNew] = useState(Boolean(linkedCode));
  const [email, setEmail] = useState(endedFor ?? '');
  const [password, setPassword] = useState('');
  const [joinCode, setJoinCode] = useState(linkedCode ?? process.env.EXPO_PUBLIC_JOIN_CODE ?? '');
  const [asksForCode, setAsksForCode] = useState(() => !joinCode && !OWN_MACHINE.test(serverAddress()));
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);
  const call = useServerCall(['email', 'password', 'joinCode']);
  if (call.errorAt('joinCode') && !asksForCode) setAsksForCode(true);
  const { showFailure } = useToaster();
  // Sign-out, deletion and a 401 all end here.
  useEffect(() => void clearAccountTraces().catch(showFailure), [showFailure]);

  const submit = (): Promise<void> =>
    call.run(() => (isNew ? register({ email, password, joinCode }) : signIn({ email, password })));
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
        {endedNotice !== null && <Banner text={endedNotice} />}
        {isNew && asksForCode && (
          <CodeField
            label="Join code"
            autoComplete="off"
            hint="From your company’s notice or health team."
            value={joinCode}
            onChangeText={setJoinCode}
            error={call.errorAt('joinCode')}
            next={emailField}
          />
        )}
        <EmailField
          ref={emailField}
          value={email}
          onChangeText={setEmail}
          error={call.errorAt('email')}
          next={passwordField}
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
