import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { IconButton } from '@/components/ui';
import { getText } from '@/i18n';

interface MoveButtonsProps {
  readonly name: string;
  readonly index: number;
  readonly isLast: boolean;
  readonly onMove: (toIndex: number) => void;
}

export function MoveButtons({ name, index, isLast, onMove }: MoveButtonsProps) {
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={getText('watchlists.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={getText('watchlists.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
