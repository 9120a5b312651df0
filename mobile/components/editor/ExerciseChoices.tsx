import { EXERCISE_CATEGORIES, EXERCISE_GROUPS } from '@driver-health/core/content/categories';
import { DRAWINGS } from '@driver-health/core/content/drawings';
import type { ReactNode } from 'react';
import { Picture } from '@/components/content/Picture';
import { Labelled } from '@/components/ui/Labelled';
import { Inline } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Touch } from '@/components/ui/Touch';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

interface ChoiceProps {
  value: string | null;
  error?: string;
  onChange(value: string): void;
}

const CATEGORY_OPTIONS = EXERCISE_CATEGORIES.map((value) => ({ value, label: EXERCISE_GROUPS[value] }));

export function ExerciseCategoryChoice(choice: ChoiceProps): ReactNode {
  return <Segmented label="Category" captioned options={CATEGORY_OPTIONS} {...choice} />;
}

export function PictureChoice({ value, error, onChange }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Labelled label="Picture" error={error}>
      <Inline wrap gap="xs" role="radiogroup" aria-label="Picture">
        {Object.entries(DRAWINGS).map(([path, { label }]) => (
          <Touch
            key={path}
            role="radio"
            aria-checked={path === value}
            aria-label={label}
            onPress={() => onChange(path)}
            style={[styles.tile, path === value && styles.chosen]}
          >
            <Picture path={path} thumbnail={84} />
          </Touch>
        ))}
      </Inline>
    </Labelled>
  );
}

const useStyles = themedSheet((palette) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    borderWidth: 2.5,
    borderColor: palette.wash,
    borderRadius: CORNER.control,
    backgroundColor: palette.wash,
  },
  chosen: { borderColor: palette.accent },
}));
