import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { Txt } from '@/components/ui/Txt';
import { useProfile } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { EmailField, PasswordField } from './AccountFields';
import { ServerCallButton } from './ServerCallButton';
import { useServerCall } from './useServerCall';

export function ChangeEmailScreen(): ReactNode {
  const { changeAccount } = useSession();
  const profile = useProfile();
  const { show } = useToaster();
  const { finish } = useSheetExit();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);
  const call = useServerCall(['email', 'password']);

  const submit = (): Promise<void> =>
    call.run(async () => {
      await changeAccount({ email, password });
      show({ text: 'E-mail address changed' });
      finish();
    });
  return (
    <Sheet
      title="Change e-mail"
      unsaved={email !== ''}
      footer={<ServerCallButton call={call} label="Save" onPress={submit} />}
    >
      <Txt tone="quiet">{`You sign in with ${profile.email} now.`}</Txt>
      <EmailField
        label="New e-mail"
        value={email}
        onChangeText={setEmail}
        error={call.errorAt('email')}
        hint="Check the spelling: reset codes go there."
        next={passwordField}
      />
      <PasswordField
        ref={passwordField}
        value={password}
        onChangeText={setPassword}
        error={call.errorAt('password')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
