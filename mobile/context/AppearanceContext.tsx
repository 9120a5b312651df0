import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Appearance as SystemLook, Platform, StyleSheet, useColorScheme } from 'react-native';
import { ACCENTS, paletteFor, type AccentName, type Palette, type Scheme } from '@/constants/palette';
import { readSetting, writeSetting } from '@/storage/settings';

export type SchemeChoice = Scheme | 'device';

interface Appearance {
  scheme: SchemeChoice;
  accent: AccentName;
  /** Applies at once, and rejects if the choice could not be stored. */
  chooseScheme(scheme: SchemeChoice): Promise<void>;
  chooseAccent(accent: AccentName): Promise<void>;
}

const AppearanceContext = createContext<Appearance | null>(null);
const PaletteContext = createContext(paletteFor('light', 'green'));

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [scheme, setScheme] = useState<SchemeChoice | null>(null);
  const [accent, setAccent] = useState<AccentName>('green');

  useEffect(() => {
    void Promise.all([readSetting('scheme'), readSetting('accent')])
      .catch(() => [])
      .then(([storedScheme, storedAccent]) => {
        if (storedAccent && storedAccent in ACCENTS) setAccent(storedAccent as AccentName);
        setScheme(storedScheme === 'light' || storedScheme === 'dark' ? storedScheme : 'device');
      });
  }, []);

  // The system's pickers and keyboard follow the choice too.
  useEffect(() => {
    if (scheme && Platform.OS !== 'web')
      SystemLook.setColorScheme(scheme === 'device' ? 'unspecified' : scheme);
  }, [scheme]);

  const shown = scheme === 'light' || scheme === 'dark' ? scheme : deviceScheme;
  const palette = useMemo(() => paletteFor(shown, accent), [shown, accent]);
  const appearance = useMemo<Appearance | null>(
    () =>
      scheme && {
        scheme,
        accent,
        chooseScheme(choice) {
          setScheme(choice);
          return writeSetting('scheme', choice);
        },
        chooseAccent(choice) {
          setAccent(choice);
          return writeSetting('accent', choice);
        },
      },
    [scheme, accent],
  );

  // Nothing is drawn before the choice is known, so a dark cab gets no white flash.
  if (!appearance) return null;
  return (
    <AppearanceContext value={appearance}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AppearanceContext>
  );
}

export function useAppearance(): Appearance {
  return useContext(AppearanceContext)!;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives a style sheet for the active palette, built once per palette. */
export function themedSheet<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = new WeakMap<Palette, T>();
  const sheetFor = (palette: Palette): T => {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(build(palette)));
    return sheets.get(palette)!;
  };
  return function useSheet() {
    return sheetFor(usePalette());
  };
}
