import { ViroARSceneNavigator } from '@reactvision/react-viro';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArSceneProps } from '@/services/device/ar';
import type { SceneNavigator } from '@/services/device/native/ar/cast-ray';
import { MeasureScene } from '@/services/device/native/ar/MeasureScene';

/** Viro passes these props, although its types declare a scene without any. */
type InitialSceneProps = { readonly arSceneNavigator?: SceneNavigator };

// Viro renders the scene component itself and keeps its first props, so a context carries ours.
const ScenePropsContext = createContext<ArSceneProps | null>(null);

function InitialScene({ arSceneNavigator }: InitialSceneProps = {}): ReactElement {
  const props = use(ScenePropsContext);
  if (!props || !arSceneNavigator) throw new Error('InitialScene must be rendered by ArNavigator');
  return <MeasureScene {...props} navigator={arSceneNavigator} />;
}

const INITIAL_SCENE = { scene: InitialScene };

export function ArNavigator(props: ArSceneProps): ReactElement {
  return (
    <ScenePropsContext value={props}>
      <View style={StyleSheet.absoluteFill}>
        <ViroARSceneNavigator
          // The default provider is ReactVision's hosted service.
          provider="none"
          worldAlignment="Gravity"
          autofocus
          initialScene={INITIAL_SCENE}
        />
      </View>
    </ScenePropsContext>
  );
}
