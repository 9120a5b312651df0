import { lazyModule } from '@/utils/lazyModule';

/** One chunk for importing and exporting: a library that two chunks share would load at start. */
export const lazyFiles = lazyModule(() => import('./files'));
