import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { Touchable } from '../../common/Touchable';
import { SelectionRing } from './SelectionRing';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'button';
  shape?: 'square' | 'circle';
  color?: string;
  isBusy?: boolean;
  children?: ReactNode;
}

const SHAPES = {
  square: { size: 46, radius: RADIUS.control - 2 },
  circle: { size: 36, radius: 18 },
};

export function Swatch({
  label,
  isSelected,
  onPress,
  role = 'radio',
  shape = 'square',
  color,
  isBusy,
  children,
}: SwatchProps): ReactElement {
  const { size, radius } = SHAPES[shape];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    >
      <SelectionRing isSelected={isSelected} radius={radius}>
        <View
          style={[
            styles.fill,
            { width: size, height: size, backgroundColor: color },
          ]}
        >
          {children}
        </View>
      </SelectionRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { alignItems: 'center', justifyContent: 'center' },
});
