import type { Cancel } from './platform';

export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  readonly subscribe = (listener: (value: T) => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: T): void {
    [...this.listeners].forEach((listener) => listener(value));
  }
}

/** A value that tells its subscribers when it is replaced, in the form that React's external stores take. */
export class Observable<T> {
  private readonly changed = new Signal();
  readonly subscribe = this.changed.subscribe;
  private holds = 0;

  constructor(private value: T) {}

  readonly get = (): T => this.value;

  set(value: T): void {
    if (value === this.value) return;
    this.value = value;
    if (this.holds === 0) this.changed.emit();
  }

  /** Subscribers hear of changes only when the hold is ended, and then once. */
  hold(): Cancel {
    this.holds++;
    return () => {
      if (--this.holds === 0) this.changed.emit();
    };
  }
}
