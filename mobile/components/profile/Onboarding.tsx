import type { ReactNode } from 'react';
import { useSignOut } from '@/components/account/useSignOut';
import { Page } from '@/components/navigation/Page';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { ProfileForm } from './ProfileForm';

export function Onboarding(): ReactNode {
  const signOut = useSignOut();
  return (
    <ProfileForm>
      {({ fields, footer }) => (
        <Page footer={footer}>
          <Column gap="xs">
            <Txt variant="title" role="heading">
              About you
            </Txt>
            <Txt tone="quiet">These give you your BMI and a daily calorie target.</Txt>
          </Column>
          {fields}
          <Button kind="link" label="Sign out" onPress={signOut} />
        </Page>
      )}
    </ProfileForm>
  );
}
