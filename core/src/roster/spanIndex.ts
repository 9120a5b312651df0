import { spansOverlap, type Span } from '../shifts/blocks';
import { epochOf, HOUR_MS } from '../time/instants';

const BUCKET_MS = 24 * HOUR_MS;

function bucketsOf({ start, end }: Span): number[] {
  const first = Math.floor(epochOf(start) / BUCKET_MS);
  return Array.from({ length: Math.floor(epochOf(end) / BUCKET_MS) - first + 1 }, (_, step) => first + step);
}

/** Finds overlaps among thousands of spans without comparing each with all. */
export class SpanIndex<T extends Span> {
  private buckets = new Map<number, T[]>();

  constructor(spans: readonly T[] = []) {
    this.add(spans);
  }

  add(spans: readonly T[]): void {
    for (const span of spans) {
      for (const bucket of bucketsOf(span))
        this.buckets.set(bucket, [...(this.buckets.get(bucket) ?? []), span]);
    }
  }

  overlapping(span: Span): T[] {
    const near = new Set(bucketsOf(span).flatMap((bucket) => this.buckets.get(bucket) ?? []));
    return [...near].filter((other) => spansOverlap(span, other));
  }

  meetsAny(spans: readonly Span[]): boolean {
    return spans.some((span) => this.overlapping(span).length > 0);
  }
}
