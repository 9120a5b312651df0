import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useProfile } from '@/context/DiaryContext';
import { useSession } from '@/context/SessionContext';
import { useToaster } from '@/context/ToasterContext';
import { PasswordField } from './AccountFields';
import { useServerCall } from './useServerCall';

export function DeleteAccountScreen(): ReactNode {
  const { deleteAccount, role } = useSession();
  const { email } = useProfile();
  const { show } = useToaster();
  const [password, setPassword] = useState('');
  const call = useServerCall(['password']);

  const submit = (): Promise<void> =>
    call.run(async () => {
      await deleteAccount(password);
      show({ text: 'Account deleted' });
    });
  const footer = (
    <>
      {call.problem !== undefined && <Banner tone="error" text={call.problem} />}
      <Button
        kind="danger"
        icon="trash-outline"
        label="Delete my account"
        busy={call.busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet title="Delete account" footer={footer}>
      <Card>
        <Txt variant="heading">This cannot be undone</Txt>
        <Txt>
          {role === 'editor'
            ? 'Your account is removed from the server and from this device. What you published stays.'
            : 'Your profile and your whole diary are removed from the server and from this device.'}
        </Txt>
        <Txt variant="caption">
          {role !== 'editor' && 'To keep a copy, export it in Settings first. '}
          The company’s backups hold your data until it removes them.
        </Txt>
      </Card>
      <PasswordField
        value={password}
        onChangeText={setPassword}
        error={call.errorAt('password')}
        hint={`Confirm with the password of ${email}.`}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
