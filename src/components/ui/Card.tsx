import type { ClassValue } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASSES = 'rounded-2xl border border-line bg-surface p-4 depth-card';

interface CardProps extends Omit<ViewProps, 'style' | 'className'> {
  readonly className?: ClassValue;
}

export function Card({ className, ...viewProps }: CardProps) {
  const { tw } = useTheme();
  return <View style={tw(CARD_CLASSES, className)} {...viewProps} />;
}

export function TouchableCard({ className, ...touchableProps }: TouchableProps) {
  return (
    <Touchable
      className={[CARD_CLASSES, className]}
      pressedClassName="bg-muted"
      {...touchableProps}
    />
  );
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card className="overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const { tw } = useTheme();
  return <View style={tw('h-px bg-line')} />;
}
