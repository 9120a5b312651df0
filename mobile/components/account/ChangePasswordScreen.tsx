import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { Txt } from '@/components/ui/Txt';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { isRefusal } from '@/sync/api/failure';
import { PasswordField } from './AccountFields';
import { ServerCallButton } from './ServerCallButton';
import { useServerCall } from './useServerCall';

export function ChangePasswordScreen(): ReactNode {
  const { changeAccount } = useSession();
  const { show } = useToaster();
  const { finish } = useSheetExit();
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  /** A new password whose reply was lost. It may be the current one by now. */
  const [unconfirmed, setUnconfirmed] = useState<string>();
  const newPasswordField = useRef<TextInput>(null);
  const call = useServerCall(['password', 'newPassword']);

  const submit = (): Promise<void> =>
    call.run(async () => {
      await changeAccount({ password, newPassword }).catch((error: unknown) => {
        if (unconfirmed && isRefusal(error, 403))
          return changeAccount({ password: unconfirmed, newPassword });
        if (!isRefusal(error)) setUnconfirmed(newPassword);
        throw error;
      });
      show({ text: 'Password changed' });
      finish();
    });
  return (
    <Sheet title="Change password" footer={<ServerCallButton call={call} label="Save" onPress={submit} />}>
      <Txt tone="quiet">You stay signed in here. Your other devices are signed out.</Txt>
      <PasswordField
        label="Current password"
        value={password}
        onChangeText={setPassword}
        error={call.errorAt('password')}
        next={newPasswordField}
      />
      <PasswordField
        ref={newPasswordField}
        isNew
        label="New password"
        value={newPassword}
        onChangeText={setNewPassword}
        error={call.errorAt('newPassword')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
