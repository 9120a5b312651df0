import type { ComponentType, ReactNode } from 'react';

export interface NavigatorProps {
  /** Routes, under whether this user may open them. The first one allowed is where a user lands. */
  groups: { open: boolean; names: string[] }[];
}

interface Parts {
  Protected: ComponentType<{ guard: boolean; children: ReactNode }>;
  Screen: ComponentType<{ name: string }>;
}

/** A navigator reads its children without drawing them, so this cannot be a component. */
export function guardedScreens({ Protected, Screen }: Parts, groups: NavigatorProps['groups']): ReactNode {
  return groups.map(({ open, names }) => (
    <Protected key={names[0]} guard={open}>
      {names.map((name) => (
        <Screen key={name} name={name} />
      ))}
    </Protected>
  ));
}
