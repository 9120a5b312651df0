import { LIMITS } from '@driver-health/core/limits';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';

type Props = Omit<FieldProps, 'label'>;

export function EmailField(props: Props): ReactNode {
  return (
    <Field
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` states the rule, and lets a password manager offer one. */
export function PasswordField({
  isNew,
  label = 'Password',
  ...props
}: Props & { isNew?: boolean; label?: string }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label={label}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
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
