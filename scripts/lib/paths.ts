import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from './run.js';

export const DIST = join(ROOT, 'dist');
export const MOBILE = join(ROOT, 'mobile');

const NOT_SOURCE = ['node_modules', '.expo', '__tests__', 'trimmed', 'android', 'ios', 'dist'];

/** Every file at or below a path, in a fixed order. */
export function filesUnder(path: string, leaveOut: string[] = []): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !leaveOut.includes(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), leaveOut));
}

/** The files that a build is made from, below paths given from the project's root. */
export function sourceFiles(paths: string[]): string[] {
  return paths.flatMap((path) => filesUnder(join(ROOT, path), NOT_SOURCE));
}

/** The names of the app's route files, such as `add-food` and `_layout`. */
export function routeNames(): string[] {
  return sourceFiles(['mobile/app']).map((file) => basename(file, '.tsx'));
}
