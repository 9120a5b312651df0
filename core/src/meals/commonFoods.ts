import { everydayFood } from '../foods/everyday';
import type { Food } from '../records';

const IDS = 'tea-milk coffee-milk buttered-toast porridge banana apple ham-sandwich crisps'.split(' ');

/** What Add food offers until the driver has habits of their own. */
export const COMMON_FOODS: readonly Food[] = IDS.flatMap((id) => everydayFood(`f_${id}`) ?? []);
