import type { ReactElement } from 'react';

interface Scenes {
  presentation?: 'transparentModal';
  layout?(screen: { children: ReactElement }): ReactElement;
}

/** How screens cover each other. A phone's own navigators need no help. */
export const SCENES: Scenes = {};
