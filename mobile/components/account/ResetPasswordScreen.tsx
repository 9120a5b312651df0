import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import type { ResetDelivery } from '@/sync/api/accountCalls';
import { isRefusal } from '@/sync/api/failure';
import { CodeField, EmailField, PasswordField } from './AccountFields';
import { ServerCallButton } from './ServerCallButton';
import { typedEmail } from './typedEmail';
import { useServerCall } from './useServerCall';

type CodeSource = ResetDelivery | 'inHand';

const CODE_SOURCES: Record<CodeSource, string> = {
  email:
    'If this address has an account, a code is on its way by e-mail. If none arrives within a few minutes, ask your administrator for one.',
  administrator:
    'This server cannot send e-mail. Ask your administrator for a reset code, then enter it here.',
  inHand: 'Enter the code from your e-mail or your administrator, and choose a password.',
};

export function ResetPasswordScreen(): ReactNode {
  const { requestReset, confirmReset, signIn } = useSession();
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
      await confirmReset({ email, code, password }).catch((error: unknown) => {
        if (!isRefusal(error) || error.detail.code !== 'wrong_code') throw error;
        // After a lost reply, the code is used up because the password has been set.
        return signIn({ email, password }).catch(() => Promise.reject(error));
      });
      show({ text: 'Password changed' });
    });
  const goTo = (next: CodeSource | null): void => {
    call.clear();
    setSource(next);
  };

  const footer = (
    <ServerCallButton
      call={call}
      label={source ? 'Set password' : 'Get a code'}
      onPress={source ? setNewPassword : askForCode}
    />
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
          <CodeField value={code} onChangeText={setCode} error={call.errorAt('code')} next={passwordField} />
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
