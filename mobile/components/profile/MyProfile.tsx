import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useToaster } from '@/context/ToasterContext';
import { ProfileForm } from './ProfileForm';

export function MyProfile(): ReactNode {
  const { finish } = useSheetExit();
  const { show } = useToaster();
  const onSaved = (): void => {
    show({ text: 'Profile saved' });
    finish();
  };
  return (
    <ProfileForm onSaved={onSaved}>
      {({ fields, footer, unsaved }) => (
        <Sheet title="Profile" footer={footer} unsaved={unsaved}>
          {fields}
        </Sheet>
      )}
    </ProfileForm>
  );
}
