import { storableText } from '@driver-health/core/content/form';
import { useState, type ReactNode } from 'react';
import { Body } from '@/components/content/Body';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';

const VIEWS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

const MARKDOWN_HINT =
  'Paste plain text, or use Markdown: ## Heading, **bold**, - list. Phone numbers and addresses become links.';

export function BodyField(field: Pick<FieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'>): ReactNode {
  const [view, setView] = useState<'write' | 'preview'>('write');
  return (
    <Card>
      <Segmented
        label="Write or preview"
        options={VIEWS}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
      {view === 'write' ? (
        <Field label="Text" multiline hint={MARKDOWN_HINT} {...field} />
      ) : (
        <Labelled label="As drivers will see it" error={field.error}>
          {field.value.trim() === '' ? (
            <Txt tone="quiet">Nothing is written yet.</Txt>
          ) : (
            <Body markdown={storableText(field.value)} />
          )}
        </Labelled>
      )}
    </Card>
  );
}
