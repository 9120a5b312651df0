import type { TitleGroup } from '@driver-health/core/roster/titles';
import { useEffect, useState } from 'react';
import { useProfile } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { parseLoosely } from '@/storage/keyValueStore';
import { readSetting, writeSetting } from '@/storage/settings';

type Choices = Partial<Record<string, boolean>>;

export interface TitleChoices {
  isWanted(group: TitleGroup): boolean;
  choose(group: TitleGroup, wanted: boolean): void;
}

/** Which titles are duties. This device remembers it for the driver's next import. */
export function useTitleChoices(): TitleChoices {
  const setting = `rosterTitles.${useProfile().uid}`;
  const { showFailure } = useToaster();
  const [choices, setChoices] = useState<Choices>({});
  useEffect(() => {
    readSetting(setting).then((text) => setChoices(parseLoosely<Choices>(text) ?? {}), showFailure);
  }, [setting, showFailure]);

  return {
    isWanted: ({ key, off }) => choices[key] ?? !off,
    choose({ key }, wanted) {
      const next = { ...choices, [key]: wanted };
      setChoices(next);
      writeSetting(setting, JSON.stringify(next)).catch(showFailure);
    },
  };
}
