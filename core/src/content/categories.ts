/** The categories that an exercise can have, with their headings, in the order that Coach lists them. */
export const EXERCISE_GROUPS = {
  seated: 'In the seat',
  'cab-break': 'On a cab break',
  stretch: 'Stretches',
} as const;

export type ExerciseCategory = keyof typeof EXERCISE_GROUPS;

export const EXERCISE_CATEGORIES = Object.keys(EXERCISE_GROUPS) as ExerciseCategory[];

export function isExerciseCategory(category: string): category is ExerciseCategory {
  return EXERCISE_CATEGORIES.some((known) => known === category);
}

/** How every welfare entry ends until the company fills it in. */
export const CONTACT_SECTION = '## Contact\n\n- Who:\n- Phone:\n- E-mail:\n- When and where:';

/** How a starter text marks a line that only the company can write. */
export const TO_REPLACE = 'Before publishing, replace this line';
