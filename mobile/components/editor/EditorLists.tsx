import { CONTENT_TYPES, type ContentType } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import { epochOf } from '@driver-health/core/time/instants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ContentGap } from '@/components/content/ContentGap';
import { captionOf, categoryText, publishedText } from '@/components/content/contentText';
import { ItemCard } from '@/components/content/ItemCard';
import { TYPE_WORDS } from '@/components/content/typeWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useContentList } from '@/context/ContentContext';
import { useKeptTexts } from './useKeptTexts';

const TYPE_OPTIONS = CONTENT_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].short }));
const GROUPS = [
  { status: 'draft', heading: 'Drafts' },
  { status: 'published', heading: 'Published' },
];

const lastChangedFirst = (a: Content, b: Content): number =>
  epochOf(b.updatedAt) - epochOf(a.updatedAt) || (a.id < b.id ? -1 : 1);

function edit(params: { type: ContentType; id?: string }): void {
  router.navigate({ pathname: '/edit-content', params });
}

function KeptTexts(): ReactNode {
  const kept = useKeptTexts();
  if (!kept?.length) return null;
  return (
    <Card flush eyebrow="Not saved yet">
      {kept.map(({ id, type, typed }, index) => (
        <Row
          key={id}
          icon="create-outline"
          iconTone="caution"
          title={typed.title.trim() || 'Without a title'}
          detail={captionOf(TYPE_WORDS[type].heading, 'Only on this device')}
          chevron
          divided={index > 0}
          onPress={() => edit({ type, id })}
        />
      ))}
    </Card>
  );
}

export function EditorLists(): ReactNode {
  const [type, setType] = useState<ContentType>('tip');
  const { status, items } = useContentList(type);
  const { one } = TYPE_WORDS[type];
  return (
    <>
      <KeptTexts />
      <Segmented
        label="Type of content"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(chosen) => setType(chosen)}
      />
      <Button icon="add" label={`New ${one}`} onPress={() => edit({ type })} />
      {items.length === 0 && (
        <ContentGap
          status={status}
          icon="create-outline"
          title={`No ${one}s yet`}
          text="Write the first one. Drivers see it once you publish it."
        />
      )}
      {GROUPS.map((group) => {
        const listed = items.filter((item) => item.status === group.status).sort(lastChangedFirst);
        return (
          <ItemCard
            key={group.status}
            heading={`${group.heading} (${listed.length})`}
            items={listed}
            rowOf={(item) => ({
              detail: captionOf(categoryText(item), item.status === 'published' && publishedText(item)),
              onPress: () => edit({ type, id: item.id }),
            })}
          />
        );
      })}
    </>
  );
}
