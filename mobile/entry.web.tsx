// The router's own lazy routes would suspend once for each layout, and hold every screen back for 300 ms.
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { SCREENS, TAB_SCREENS } from '@/components/navigation/routes';
import { lazyModule, loadAhead, useLazyModule } from '@/utils/lazyModule';

const filesIn = (folder: string, screens: Record<string, string[]>): string[] =>
  ['_layout', ...Object.values(screens).flat()].map((name) => `${folder}/${name}.tsx`);

const ROUTE_FILES = [...filesIn('.', SCREENS), ...filesIn('./(tabs)', TAB_SCREENS)];
/** Today, and the forms that are often tapped within a second of it. */
const FIRST_ROUTES = require.context('./app', true, /\/(_layout|index|add-\w+)\.tsx$/);
const LATER_ROUTES = lazyModule(() => import('./laterRoutes'));

function LaterRoute({ file }: { file: string }): ReactNode {
  const route = useLazyModule(LATER_ROUTES)?.routes<{ default: ComponentType }>(file);
  return route && <route.default />;
}

function routeIn(file: string): object {
  return FIRST_ROUTES.keys().includes(file)
    ? FIRST_ROUTES(file)
    : { default: () => <LaterRoute file={file} /> };
}

const context = Object.assign(routeIn, { keys: () => ROUTE_FILES }) as typeof FIRST_ROUTES;
// Libraries throw and catch as they load. With the bundle's top level on the stack, a debugger parses all of it again.
queueMicrotask(() => createRoot(document.getElementById('root')!).render(<ExpoRoot context={context} />));
loadAhead(LATER_ROUTES.load);
