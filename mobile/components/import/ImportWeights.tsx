import { readWeights, type WeightList } from '@driver-health/core/import/readWeights';
import { planWeights, type WeightChange } from '@driver-health/core/import/weightPlan';
import { useState, type ReactNode } from 'react';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { dotted } from '@/components/shifts/blockLooks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TickRow } from '@/components/ui/TickRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Txt } from '@/components/ui/Txt';
import { kgFieldText } from '@/components/weight/weightText';
import { useLoadStatus, useWeighings } from '@/context/DiaryContext';
import { newId } from '@/storage/newId';
import { saving } from '@/sync/steps';
import { countText, dateText } from '@/utils/format';
import { ImportFlow } from './ImportFlow';
import { FULL_DATE, Preview, type PreviewStep } from './Preview';

interface WeightChangeRowProps {
  change: WeightChange;
  ticked: boolean;
  onChange(ticked: boolean): void;
}

function WeightChangeRow({ change: { date, kg, status, logged }, ...tick }: WeightChangeRowProps): ReactNode {
  const row = { divided: true, title: dateText(date, FULL_DATE), value: `${kgFieldText(kg)} kg` };
  if (status === 'same') return <Row {...row} detail="Already logged" icon="checkmark" iconTone="quiet" />;
  const detail = logged && `${tick.ticked ? 'Replaces' : 'Keeps'} your ${kgFieldText(logged.kg)} kg`;
  return <TickRow {...row} {...tick} detail={detail} valueTone="ink" />;
}

function WeightsPreview({ list, step }: { list: WeightList; step: PreviewStep }): ReactNode {
  const { commit } = useEntryActions();
  const changes = planWeights(list.weights, useWeighings());
  const isLoading = useLoadStatus('weights') === 'loading';
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isTicked = ({ date, status }: WeightChange): boolean => ticks[date] ?? status === 'new';
  const tick = (some: readonly WeightChange[], ticked: boolean): void =>
    setTicks({ ...ticks, ...Object.fromEntries(some.map(({ date }) => [date, ticked])) });

  const accepted = changes.filter(isTicked);
  const differing = changes.filter(({ status }) => status === 'differs');
  const known = changes.filter(({ logged }) => logged).length;
  const weights = countText(accepted.length, 'weight');
  function save(): Promise<boolean> {
    const records = accepted.map(({ date, kg, logged }) => ({ id: logged?.id ?? newId(), date, kg }));
    return commit(saving('weights', records), { text: `${weights} imported` });
  }

  return (
    <Preview
      {...step}
      label="Weights"
      items={changes}
      skipped={list.skipped}
      renderItem={(change) => (
        <WeightChangeRow
          change={change}
          ticked={isTicked(change)}
          onChange={(ticked) => tick([change], ticked)}
        />
      )}
      footer={
        <Button
          label={accepted.length > 0 ? `Import ${weights}` : 'Nothing to import'}
          busy={isLoading}
          disabled={accepted.length === 0}
          onPress={save}
        />
      }
    >
      {differing.length > 0 && (
        <Card flush>
          <ToggleRow
            title="Replace logged weights"
            detail={`Your diary has another weight on ${countText(differing.length, 'date')}.`}
            value={differing.every(isTicked)}
            onChange={(ticked) => tick(differing, ticked)}
          />
        </Card>
      )}
      <Txt variant="strong">
        {dotted(
          known < changes.length && `${changes.length - known} new`,
          known > 0 && `${known} already logged`,
        )}
      </Txt>
    </Preview>
  );
}

export function ImportWeights({ title }: { title: string }): ReactNode {
  return (
    <ImportFlow
      title={title}
      intro="Choose the CSV export of your scale, of another app or of this one."
      exampleLines={'26.10.2024 91.2 kg\n2 Nov 2024 14 st 4'}
      read={readWeights}
      preview={(list, step) => <WeightsPreview list={list} step={step} />}
    />
  );
}
