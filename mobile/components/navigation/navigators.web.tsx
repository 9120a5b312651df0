// The router's own navigators bring headers and animations that this app never shows, and that slow its start.
import { withLayoutContext } from 'expo-router';
import { StackRouter, TabRouter, useNavigationBuilder } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FloatingTabs } from './FloatingTabs';
import { guardedScreens, type NavigatorProps } from './guardedScreens';

/** Drawn when first shown. Once covered it is out of the keyboard's reach but keeps its layout, so going back is quick. */
function Scene({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) setVisited(true);
  return (
    visited && (
      <View aria-hidden={!shown} style={[styles.scene, !shown && styles.covered]}>
        {children}
      </View>
    )
  );
}

function Scenes({ tabbed, ...options }: { tabbed?: boolean; children: ReactNode }): ReactNode {
  const router = (tabbed ? TabRouter : StackRouter) as typeof TabRouter;
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(router, options);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <Scene key={key} shown={index === state.index}>
          {descriptors[key]!.render()}
        </Scene>
      ))}
      {tabbed && <FloatingTabs state={state} navigation={navigation} />}
    </NavigationContent>
  );
}

const Navigator = withLayoutContext(Scenes);

export function StackedScreens({ groups }: NavigatorProps): ReactNode {
  return <Navigator>{guardedScreens(Navigator, groups)}</Navigator>;
}

export function TabbedScreens({ groups }: NavigatorProps): ReactNode {
  return <Navigator tabbed>{guardedScreens(Navigator, groups)}</Navigator>;
}

const styles = StyleSheet.create({
  scene: { ...StyleSheet.absoluteFill, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden', zIndex: -1 } as ViewStyle,
});
