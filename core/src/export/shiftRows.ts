import { roundHalfUp } from '../numbers';
import type { TimeBlock } from '../records';
import type { Rota } from '../roster/records';
import { BLOCK_NOUNS, spanMinutes } from '../shifts/blocks';
import { dayOfSpan } from '../shifts/duties';
import type { Row } from './columns';

export function blockRow(block: TimeBlock): Row {
  return {
    record: BLOCK_NOUNS[block.kind],
    diary_day: dayOfSpan(block.kind, block),
    time: block.start,
    end_time: block.end,
    name: block.name,
    minutes: roundHalfUp(spanMinutes(block)),
  };
}

export function rotaRows({ from, until, days }: Rota): Row[] {
  return days.map(({ name, parts }, index) => {
    const times = parts.map(({ start, end }) => `${start}-${end}`).join(', ') || 'off';
    return {
      record: 'rota',
      name,
      value: `${from} to ${until}, day ${index + 1} of ${days.length}: ${times}`,
    };
  });
}
