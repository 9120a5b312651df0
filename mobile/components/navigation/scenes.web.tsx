import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

function Scene({ children }: { children: ReactElement }): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * A covered screen is out of the keyboard's reach but keeps its layout, so going back to it is quick.
 * With any other presentation the router sets `display: none`, which throws the layout away.
 */
export const SCENES = {
  presentation: 'transparentModal',
  layout: ({ children }: { children: ReactElement }): ReactElement => <Scene>{children}</Scene>,
};

const styles = StyleSheet.create({
  scene: { flex: 1, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
