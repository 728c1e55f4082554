import type { ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import SwipeDeleteButton from './SwipeDeleteButton';

interface Props {
  /** Whether any part of the Delete button shows. */
  revealed: boolean;
  onRevealedChange(revealed: boolean): void;
  onDelete(): Promise<void>;
  children: ReactNode;
}

const SwipeToDelete = ({
  revealed,
  onRevealedChange,
  onDelete,
  children,
}: Props) => (
  <Swipeable
    overshootRight={false}
    renderRightActions={(progress, _translation, row) => (
      <SwipeDeleteButton
        progress={progress}
        revealed={revealed}
        onRevealedChange={onRevealedChange}
        onPress={() => onDelete().then(() => row.close())}
      />
    )}
  >
    {children}
  </Swipeable>
);

export default SwipeToDelete;
