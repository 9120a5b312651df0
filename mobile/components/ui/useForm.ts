import type { Reading } from '@driver-health/core/input/reading';
import { useState } from 'react';

type Values<R> = { [K in keyof R]: R[K] extends Reading<infer T> ? Exclude<T, undefined> : never };

export interface Form<D> {
  draft: D;
  /** Whether anything differs from how the form opened. */
  changed: boolean;
  /** Whether a save has met an error, after which every error shows. */
  tried: boolean;
  set(change: Partial<D>): void;
  /** Props for a text field. Its error shows once the field was left or saving was tried. */
  field(name: keyof D, reading: Reading<unknown>): FieldBinding;
  /** The values of all the readings, or null after making their errors show. */
  submit<R extends Record<string, Reading<unknown>>>(readings: R): Values<R> | null;
}

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Holds what was typed as text, untouched; the readers of `core/input` give it meaning. */
export function useForm<D extends Record<string, unknown>>(initial: D | (() => D)): Form<D> {
  const [opened] = useState(initial);
  const [draft, setDraft] = useState(opened);
  const [tried, setTried] = useState(false);
  const [faulted, setFaulted] = useState<Partial<Record<keyof D, boolean>>>({});
  const set = (change: Partial<D>): void => setDraft((current) => ({ ...current, ...change }));
  return {
    draft,
    changed: Object.keys(draft).some((name) => draft[name] !== opened[name]),
    tried,
    set,
    field: (name, { error }) => ({
      value: String(draft[name]),
      error: tried || faulted[name] ? error : undefined,
      onChangeText: (text) => set({ [name]: text } as Partial<D>),
      onBlur: () =>
        setFaulted((others) => ({ ...others, [name]: error !== undefined && draft[name] !== '' })),
    }),
    submit<R extends Record<string, Reading<unknown>>>(readings: R) {
      const entries = Object.entries(readings);
      if (entries.some(([, reading]) => reading.error !== undefined)) {
        setTried(true);
        return null;
      }
      return Object.fromEntries(entries.map(([name, reading]) => [name, reading.value])) as Values<R>;
    },
  };
}
