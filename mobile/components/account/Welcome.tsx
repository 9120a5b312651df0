import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';

export function Welcome({ tagline }: { tagline: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.welcome}>
      <View style={styles.disc}>
        <Icon name="bus-outline" size={48} tone="accent" />
      </View>
      <Txt variant="hero" role="heading" centered>
        Driver Health
      </Txt>
      <Txt tone="quiet" centered>
        {tagline}
      </Txt>
    </Column>
  );
}

const useStyles = themedSheet((palette) => ({
  welcome: { alignItems: 'center', paddingBottom: SPACE.sm },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: palette.wash,
  },
}));
