import type { ContentWrite } from '../schemas/content';
import { STARTER_NEWSLETTERS, STARTER_WELFARE } from './starter/company';
import { STARTER_EXERCISES } from './starter/exercises';
import { STARTER_STRESS_UNITS } from './starter/stress';
import type { StarterText } from './starter/text';
import { STARTER_TIPS } from './starter/tips';

type StarterItem = ContentWrite & { id: string };

/** The ids are the same on every server and sort as written, which orders items published together. */
function numbered(
  series: number,
  shared: Pick<ContentWrite, 'type' | 'status'>,
  texts: readonly StarterText[],
): StarterItem[] {
  return texts.map((text, index) => ({
    id: `5ea70000-000${series}-4000-8000-${String(index + 1).padStart(12, '0')}`,
    imageUrl: null,
    durationSec: null,
    ...shared,
    ...text,
  }));
}

/** What a new server starts with. Only the company can fill in welfare offers and news, so those are drafts. */
export const STARTER_CONTENT: StarterItem[] = [
  ...numbered(1, { type: 'tip', status: 'published' }, STARTER_TIPS),
  ...numbered(2, { type: 'exercise', status: 'published' }, STARTER_EXERCISES),
  ...numbered(3, { type: 'stress', status: 'published' }, STARTER_STRESS_UNITS),
  ...numbered(4, { type: 'welfare', status: 'draft' }, STARTER_WELFARE),
  ...numbered(5, { type: 'newsletter', status: 'draft' }, STARTER_NEWSLETTERS),
];
