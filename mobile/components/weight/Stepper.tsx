import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { CORNER, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

interface StepperProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onStep(): void;
}

const REPEAT_MS = 110;

/** Steps once on a tap, and keeps stepping while it is held. */
export function Stepper({ icon, label, disabled, onStep }: StepperProps): ReactNode {
  const [held, setHeld] = useState(false);
  const step = useEffectEvent(onStep);
  useEffect(() => {
    if (!held) return undefined;
    const repeat = setInterval(() => step(), REPEAT_MS);
    return () => clearInterval(repeat);
  }, [held]);
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      style={useStyles().stepper}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    >
      <Icon name={icon} size={26} tone="accent" />
    </Touch>
  );
}

const useStyles = themedSheet((palette) => ({
  stepper: {
    width: 76,
    height: TARGET + 2,
    alignItems: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
}));
