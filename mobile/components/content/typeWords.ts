import type { ContentType } from '@driver-health/core/choices';

export const TYPE_WORDS: Record<ContentType, { heading: string; one: string; short: string }> = {
  tip: { heading: 'Tip', one: 'tip', short: 'Tips' },
  exercise: { heading: 'Exercise', one: 'exercise', short: 'Exercises' },
  stress: { heading: 'Stress unit', one: 'stress unit', short: 'Stress' },
  welfare: { heading: 'Welfare offer', one: 'welfare offer', short: 'Welfare' },
  newsletter: { heading: 'Newsletter', one: 'newsletter issue', short: 'Newsletter' },
};
