import type { Content } from '../../records';

export type StarterText = Pick<Content, 'title' | 'category' | 'body'> &
  Partial<Pick<Content, 'imageUrl' | 'durationSec'>>;
