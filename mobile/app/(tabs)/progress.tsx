import { useState, type ReactNode } from 'react';
import { TabPage } from '@/components/navigation/TabPage';
import { EnergyView } from '@/components/progress/EnergyView';
import { RhythmView } from '@/components/progress/RhythmView';
import { WeightView } from '@/components/progress/WeightView';
import { Segmented } from '@/components/ui/Segmented';

const VIEWS = [
  { value: 'energy', label: 'Energy' },
  { value: 'weight', label: 'Weight' },
  { value: 'rhythm', label: 'Rhythm' },
] as const;

export default function ProgressTab(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('energy');
  return (
    <TabPage title="Progress">
      <Segmented label="Analysis" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
      {view === 'energy' && <EnergyView />}
      {view === 'weight' && <WeightView />}
      {view === 'rhythm' && <RhythmView />}
    </TabPage>
  );
}
