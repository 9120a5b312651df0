import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Fill, Inline } from '@/components/ui/Layout';
import { Touch, type PressHandler } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { openIn, settledAs, tickedIn, type Part } from './parts';
import { helpingText, totalText } from './words';

export interface PartHandlers {
  onChange(part: Part): void;
  onEdit(part: Part, what: 'amount' | 'food'): void;
}

/** The foods of a line or a meal, each to be unticked, resized or swapped. */
export function PartRows({ parts, ...handlers }: PartHandlers & { parts: readonly Part[] }): ReactNode {
  return parts.map(
    (part, index) => part.state !== 'dropped' && <PartRow key={index} part={part} {...handlers} />,
  );
}

function doubtText({ row, helping }: Part): string {
  if (!helping) return 'No match. Tap to look for it.';
  return row?.choice?.amountProblem ?? `A guess for “${row?.text}”. Tick it if it is right.`;
}

function PartRow({ part, onChange, onEdit }: PartHandlers & { part: Part }): ReactNode {
  const styles = useStyles();
  const { helping, state, row } = part;
  const isOpen = state === 'open';
  const isTicked = state === 'ticked';
  const name = helping?.foodName ?? `“${row?.text}”`;
  const amount = helping && helpingText(helping);
  const doubt = isOpen ? doubtText(part) : null;
  return (
    <View style={[styles.row, isOpen && styles.open]}>
      {helping ? (
        <Touch
          role="checkbox"
          aria-checked={isTicked}
          aria-label={name}
          style={styles.tick}
          onPress={() =>
            onChange(isOpen ? settledAs(part, helping) : { ...part, state: isTicked ? 'unticked' : 'ticked' })
          }
        >
          <Icon
            name={isTicked ? 'checkbox' : 'square-outline'}
            size={24}
            tone={isTicked ? 'accent' : 'quiet'}
          />
        </Touch>
      ) : (
        <View style={styles.tick}>
          <Icon name="help-circle-outline" size={24} tone="caution" />
        </View>
      )}
      <Touch
        aria-label={[name, amount, doubt].filter(Boolean).join(', ')}
        style={styles.text}
        onPress={() => onEdit(part, helping ? 'amount' : 'food')}
      >
        <Txt tone={state === 'unticked' ? 'quiet' : 'ink'}>{name}</Txt>
        {amount !== null && (
          <Txt variant="caption" tone={isTicked ? 'accent' : 'quiet'}>
            {amount}
          </Txt>
        )}
        {doubt !== null && (
          <Txt variant="label" tone="caution">
            {doubt}
          </Txt>
        )}
      </Touch>
      {isOpen && (
        <IconButton
          icon="close"
          tone="quiet"
          label={`Drop ${name}`}
          onPress={() => onChange({ ...part, state: 'dropped' })}
        />
      )}
      <IconButton
        icon={helping ? 'swap-horizontal' : 'search'}
        label={`Swap ${name}`}
        onPress={() => onEdit(part, 'food')}
      />
    </View>
  );
}

/** The total of what is ticked, and the button that logs it. */
export function AddPartsBar({ parts, onAdd }: { parts: readonly Part[]; onAdd: PressHandler }): ReactNode {
  const ticked = tickedIn(parts);
  const listed = parts.filter(({ state }) => state !== 'dropped').length;
  const open = openIn(parts).length;
  return (
    <Inline>
      <Fill>
        <Txt variant="strong" maxScale={1.3}>
          {totalText(ticked, ' · ')}
        </Txt>
        {open > 0 && <Txt variant="caption" tone="caution" maxScale={1.3}>{`${open} still to check`}</Txt>}
      </Fill>
      <Button
        flex={0.8}
        label={ticked.length === listed ? 'Add all' : `Add ${ticked.length} of ${listed}`}
        disabled={ticked.length === 0}
        onPress={onAdd}
      />
    </Inline>
  );
}

const useStyles = themedSheet((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  open: { backgroundColor: palette.cautionWash },
  tick: { width: TARGET, alignItems: 'center' },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
}));
