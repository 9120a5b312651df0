import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import type { ResetDelivery } from '@/sync/api/accountCalls';
import { EmailField, PasswordField } from './AccountFields';
import { typedEmail } from './typedEmail';
import { useServerCall } from './useServerCall';

type CodeSource = ResetDelivery | 'inHand';

const CODE_SOURCES: Record<CodeSource, string> = {
  email: 'If this address has an account, a code is on its way by e-mail. It works once, and not for long.',
  administrator: 'This server sends no e-mail. Ask your administrator for a reset code, then enter it here.',
  inHand: 'Enter the code from your e-mail or your administrator, and choose a password.',
};

export function ResetPasswordScreen(): ReactNode {
  const { requestReset, confirmReset } = useSession();
  const { show } = useToaster();
  const [email, setEmail] = useState(typedEmail.get);
  const [source, setSource] = useState<CodeSource | null>(null);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);
  const call = useServerCall(['email', 'code', 'password']);
  useEffect(() => () => typedEmail.set(''), []);

  const askForCode = (): Promise<void> => call.run(async () => setSource(await requestReset(email)));
  const setNewPassword = (): Promise<void> =>
    call.run(async () => {
      await confirmReset({ email, code, password });
      show({ text: 'Password changed' });
    });
  const goTo = (next: CodeSource | null): void => {
    call.clear();
    setSource(next);
  };

  const footer = (
    <>
      {call.problem !== undefined && <Banner tone="error" text={call.problem} />}
      <Button
        label={source ? 'Set password' : 'Get a code'}
        busy={call.busy}
        onPress={source ? setNewPassword : askForCode}
      />
    </>
  );
  return (
    <Sheet title="Reset password" footer={footer} onBack={source ? () => goTo(null) : undefined}>
      {source ? (
        <Banner icon="key-outline" text={CODE_SOURCES[source]} />
      ) : (
        <Txt tone="quiet">You need a one-time code to choose a new password. Your diary stays as it is.</Txt>
      )}
      <EmailField
        value={email}
        onChangeText={setEmail}
        error={call.errorAt('email')}
        onSubmitEditing={source ? undefined : askForCode}
      />
      {source ? (
        <>
          <Field
            label="Code"
            value={code}
            onChangeText={setCode}
            error={call.errorAt('code')}
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordField.current?.focus()}
          />
          <PasswordField
            ref={passwordField}
            isNew
            label="New password"
            value={password}
            onChangeText={setPassword}
            error={call.errorAt('password')}
            onSubmitEditing={setNewPassword}
          />
        </>
      ) : (
        <Button kind="link" label="I already have a code" onPress={() => goTo('inHand')} />
      )}
    </Sheet>
  );
}
