import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { useSheetExit } from '@/components/navigation/useSheetExit';
import { useRefusedProfileChange } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { ProfileForm } from './ProfileForm';

export function MyProfile(): ReactNode {
  const { finish } = useSheetExit();
  const { show } = useToaster();
  const { from, part } = useLocalSearchParams<{ from?: string; part?: string }>();
  const goalOnly = part === 'goal';
  const refused = useRefusedProfileChange();
  const onSaved = (): void => {
    show({ text: 'Profile saved' });
    finish();
  };
  return (
    <ProfileForm toFix={from === 'not-saved' ? refused : undefined} goalOnly={goalOnly} onSaved={onSaved}>
      {({ fields, footer, unsaved }) => (
        <Sheet title={goalOnly ? 'Goal' : 'Profile'} footer={footer} unsaved={unsaved}>
          {fields}
        </Sheet>
      )}
    </ProfileForm>
  );
}
