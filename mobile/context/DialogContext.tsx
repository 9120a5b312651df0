import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';

export interface DialogChoice<K extends string = string> {
  key: K;
  label: string;
  destructive?: boolean;
}

export interface Question<K extends string = string> {
  title: string;
  message?: string;
  /** The first is the main one. A way out is always added. */
  choices: DialogChoice<K>[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question {
  serial: number;
  answer(key: string | null): void;
}

interface Dialog {
  /** Resolves with the chosen key, or null when the driver backs out. */
  choose<K extends string>(question: Question<K>): Promise<K | null>;
  confirm(
    question: Omit<Question, 'choices'> & { confirmLabel: string; destructive?: boolean },
  ): Promise<boolean>;
  /** Drops every question unanswered, and with it whatever was to follow. */
  dropAll(): void;
}

const DialogContext = createContext<Dialog | null>(null);
const OpenQuestionContext = createContext<OpenQuestion | undefined>(undefined);

let asked = 0;
const nextSerial = (): number => ++asked;

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<OpenQuestion[]>([]);
  const dialog = useMemo<Dialog>(() => {
    const choose: Dialog['choose'] = (question) =>
      new Promise((resolve) => {
        const open: OpenQuestion = {
          ...question,
          serial: nextSerial(),
          answer(key) {
            setQueue((waiting) => waiting.filter((other) => other !== open));
            resolve(question.choices.find((choice) => choice.key === key)?.key ?? null);
          },
        };
        setQueue((waiting) => [...waiting, open]);
      });
    return {
      choose,
      dropAll: () => setQueue([]),
      confirm: async ({ confirmLabel, destructive, ...question }) =>
        (await choose({ ...question, choices: [{ key: 'yes', label: confirmLabel, destructive }] })) !== null,
    };
  }, []);
  return (
    <DialogContext value={dialog}>
      <OpenQuestionContext value={queue[0]}>{children}</OpenQuestionContext>
    </DialogContext>
  );
}

export function useDialog(): Dialog {
  return useContext(DialogContext)!;
}

export function useOpenQuestion(): OpenQuestion | undefined {
  return useContext(OpenQuestionContext);
}
