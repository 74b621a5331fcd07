import { useEffect, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SLOW_FADE } from '../theme/motion';
import { layout } from '../theme/spacing';

interface LayerProps {
  isVisible: boolean;
  initialOpacity: number;
  children: ReactNode;
}

function Layer({ isVisible, initialOpacity, children }: LayerProps): ReactNode {
  const opacity = useSharedValue(initialOpacity);
  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, SLOW_FADE));
  }, [opacity, isVisible]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[layout.decoration, layout.centered, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

interface CrossFadeProps {
  color: string;
  renderLayer: (color: string) => ReactNode;
}

/** Covers its parent with a drawing, and fades to a new drawing when `color` changes. */
export function CrossFade({ color, renderLayer }: CrossFadeProps): ReactNode {
  const [colors, setColors] = useState([color]);
  if (colors[colors.length - 1] !== color) setColors([...colors.slice(-1), color]);

  return colors.map((layerColor) => (
    <Layer
      key={layerColor}
      isVisible={layerColor === color}
      initialOpacity={colors.length > 1 ? 0 : 1}
    >
      {renderLayer(layerColor)}
    </Layer>
  ));
}
