import { createContext, useContext, useMemo, useReducer, type ReactNode } from 'react';

export interface ToastRequest {
  text: string;
  tone?: 'done' | 'info' | 'error';
  action?: { label: string; onPress(): void | Promise<unknown> };
}

export interface ShownToast extends ToastRequest {
  serial: number;
  note?: string;
}

interface Toaster {
  show(toast: ToastRequest): void;
  /** Adds a second line to the toast on screen, which keeps its Undo; or shows the line alone. */
  addNote(text: string): void;
  /** Shows why something failed. */
  showFailure(error: unknown): void;
  dismiss(): void;
}

type Change = { show: ToastRequest } | { note: string } | 'dismiss';
type State = { shown: ShownToast | null; serial: number };

function changed({ shown, serial }: State, change: Change): State {
  if (change === 'dismiss') return { shown: null, serial };
  if ('note' in change && shown) {
    return { shown: shown.text === change.note ? shown : { ...shown, note: change.note }, serial };
  }
  const request: ToastRequest = 'show' in change ? change.show : { text: change.note, tone: 'info' };
  return { shown: { ...request, serial: serial + 1 }, serial: serial + 1 };
}

const ToasterContext = createContext<Toaster | null>(null);
const ShownToastContext = createContext<ShownToast | null>(null);

export function ToasterProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ shown }, change] = useReducer(changed, { shown: null, serial: 0 });
  const toaster = useMemo<Toaster>(
    () => ({
      show: (toast) => change({ show: toast }),
      addNote: (note) => change({ note }),
      showFailure: (error) =>
        change({ show: { tone: 'error', text: error instanceof Error ? error.message : String(error) } }),
      dismiss: () => change('dismiss'),
    }),
    [],
  );
  return (
    <ToasterContext value={toaster}>
      <ShownToastContext value={shown}>{children}</ShownToastContext>
    </ToasterContext>
  );
}

export function useToaster(): Toaster {
  return useContext(ToasterContext)!;
}

export function useShownToast(): ShownToast | null {
  return useContext(ShownToastContext);
}
