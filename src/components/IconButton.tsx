import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../theme/icons';
import { layout, TOUCH_TARGET } from '../theme/spacing';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  size?: number;
}

export function IconButton({ icon, size = 22, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[layout.centered, styles.target, style]} {...props}>
      <Icon name={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
