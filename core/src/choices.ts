export const ROLES = ['driver', 'editor'] as const;
export const GENDERS = ['female', 'male', 'diverse'] as const;
export const OCCUPATION_GROUPS = ['bus', 'tram', 'rail', 'dispatch', 'other'] as const;
export const EVERYDAY_LEVELS = ['low', 'medium', 'high'] as const;
export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const BLOCK_KINDS = ['work', 'sleep'] as const;
export const CONTENT_TYPES = ['tip', 'exercise', 'stress', 'welfare', 'newsletter'] as const;
export const CONTENT_STATUSES = ['draft', 'published'] as const;

export type Role = (typeof ROLES)[number];
export type Gender = (typeof GENDERS)[number];
export type OccupationGroup = (typeof OCCUPATION_GROUPS)[number];
export type EverydayLevel = (typeof EVERYDAY_LEVELS)[number];
export type MealSlot = (typeof MEAL_SLOTS)[number];
export type BlockKind = (typeof BLOCK_KINDS)[number];
export type ContentType = (typeof CONTENT_TYPES)[number];
export type ContentStatus = (typeof CONTENT_STATUSES)[number];
