import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { ACCENTS, paletteFor, type AccentName } from '@/constants/palette';
import { themedSheet, useAppearance, usePalette } from '@/context/AppearanceContext';
import { useToaster } from '@/context/ToasterContext';

const SCHEME_TILES = [
  { choice: 'light', label: 'Light', icon: 'sunny-outline' },
  { choice: 'dark', label: 'Dark', icon: 'moon-outline' },
  { choice: 'device', label: 'Device', icon: 'phone-portrait-outline' },
] as const;

function ChoiceCard({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Txt variant="heading" role="heading" aria-level={2}>
        {title}
      </Txt>
      <Txt variant="caption">{text}</Txt>
      <View role="radiogroup" aria-label={title} style={useStyles().choices}>
        {children}
      </View>
    </Card>
  );
}

export function SchemeTiles(): ReactNode {
  const styles = useStyles();
  const { scheme, chooseScheme } = useAppearance();
  const { showFailure } = useToaster();
  return (
    <ChoiceCard title="Mode" text="Dark is easier on the eyes in a cab at night. Device follows your phone.">
      {SCHEME_TILES.map(({ choice, label, icon }) => {
        const chosen = choice === scheme;
        return (
          <Touch
            key={choice}
            role="radio"
            aria-checked={chosen}
            aria-label={label}
            onPress={() => chooseScheme(choice).catch(showFailure)}
            style={[styles.tile, chosen && styles.chosenTile]}
          >
            <Icon name={icon} size={24} tone={chosen ? 'accent' : 'quiet'} />
            <Txt variant="label" tone={chosen ? 'accent' : 'ink'} maxScale={1.6}>
              {label}
            </Txt>
          </Touch>
        );
      })}
    </ChoiceCard>
  );
}

export function AccentDiscs(): ReactNode {
  const styles = useStyles();
  const { scheme } = usePalette();
  const { accent, chooseAccent } = useAppearance();
  const { showFailure } = useToaster();
  return (
    <ChoiceCard title="Accent" text="The colour of buttons, charts and pictures.">
      {(Object.keys(ACCENTS) as AccentName[]).map((name) => (
        <Touch
          key={name}
          role="radio"
          aria-checked={name === accent}
          aria-label={ACCENTS[name].label}
          onPress={() => chooseAccent(name).catch(showFailure)}
          style={[styles.ring, name === accent && styles.chosenRing]}
        >
          <View style={[styles.disc, { backgroundColor: paletteFor(scheme, name).accent }]}>
            {name === accent && <Icon name="checkmark" tone="onAccent" />}
          </View>
        </Touch>
      ))}
    </ChoiceCard>
  );
}

const useStyles = themedSheet((palette) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: SPACE.xs },
  tile: {
    width: '31.5%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 12,
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  chosenTile: { borderColor: palette.accent },
  ring: { alignItems: 'center', borderRadius: CORNER.round, borderWidth: 2, borderColor: 'transparent' },
  chosenRing: { borderColor: palette.ink },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
}));
