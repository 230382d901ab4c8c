import { Touchable, type TouchableProps } from '@/components/ui';

/**
 * Makes its parent pressable. Unlike a wrapping button, it keeps the text drawn in a preview out
 * of the control's spoken name. Render it as the last child.
 */
export function TouchOverlay({ className, ...touchableProps }: TouchableProps) {
  return (
    <Touchable
      className={['absolute inset-0', className]}
      pressedClassName="bg-surface opacity-40"
      {...touchableProps}
    />
  );
}
