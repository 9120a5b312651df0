import { LIMITS } from '@driver-health/core/limits';
import { useState } from 'react';
import { useRecords } from '@/context/DiaryContext';
import { lineProblem, partsOfLine, type Part } from './parts';
import type { FoodLookup } from './suggestions';

/** What stands in the search box, read as foods, with the driver's changes to them. */
export interface Line {
  text: string;
  /** The text to look up; empty while it is too short or too long. */
  query: string;
  error: string | undefined;
  parts: readonly Part[];
  /** Whether it names several foods. */
  isMeal: boolean;
  setText(text: string): void;
  change(part: Part): void;
}

export function useLine(lookup: FoodLookup | null): Line {
  const meals = useRecords('meals');
  const [text, setTyped] = useState('');
  const [changes, setChanges] = useState<readonly Part[]>([]);
  const typed = text.trim();
  const error = lineProblem(typed);
  const query = error || typed.length < LIMITS.foodQuery.min ? '' : typed;
  const read = lookup && query ? partsOfLine(query, lookup, meals) : [];

  function setText(next: string): void {
    setTyped(next);
    if (next === '') setChanges([]);
  }

  return {
    text,
    query,
    error,
    parts: read.map((part) => changes.findLast(({ id }) => id === part.id) ?? part),
    isMeal: read.length > 1,
    setText,
    change: (part) => setChanges([...changes, part]),
  };
}
