import { REFERENCE_ROWS } from './generated/referenceRows';
import { foodsFromRows, type SearchableFood } from './rows';

/** The rest of USDA SR28, without baby food. For the server only: it is too large for the app. */
export const REFERENCE_FOODS: readonly SearchableFood[] = foodsFromRows(REFERENCE_ROWS);
