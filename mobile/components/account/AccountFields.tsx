import { LIMITS } from '@driver-health/core/limits';
import { useState, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';

interface Props extends Omit<FieldProps, 'label'> {
  label?: string;
  /** The field that the keyboard's key leads to. */
  next?: RefObject<TextInput | null>;
}

function AccountField({ next, ...props }: Props & FieldProps): ReactNode {
  const toNext = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => next?.current?.focus(),
  } as const;
  return <Field autoCapitalize="none" autoCorrect={false} {...props} {...(next && toNext)} />;
}

export function CodeField(props: Props): ReactNode {
  return <AccountField label="Code" autoCapitalize="characters" autoComplete="one-time-code" {...props} />;
}

export function EmailField(props: Props): ReactNode {
  return <AccountField label="E-mail" inputMode="email" autoComplete="email" {...props} />;
}

/** `isNew` states the rule, and lets a password manager offer one. */
export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <AccountField
      label="Password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      hint={isNew ? `At least ${LIMITS.password.min} characters.` : undefined}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          tone="quiet"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
