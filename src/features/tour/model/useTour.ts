import {useState} from 'react';
import {useSaveSettings} from '@/entities/settings/model/useSaveSettings';
import {useBackButton} from '@/shared/lib/useBackButton';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

interface Tour {
  cardIndex: number;
  isLastCard: boolean;
  advance: () => void;
  /** Shows the next card for 1 and the previous one for -1, if there is one. */
  moveBy: (offset: 1 | -1) => void;
  finish: () => void;
}

export function useTour(cardCount: number): Tour {
  const [cardIndex, setCardIndex] = useState(0);
  const saveSettings = useSaveSettings();
  const navigation = useAppNavigation();
  const isLastCard = cardIndex === cardCount - 1;
  useBackButton(cardIndex > 0, () => moveBy(-1));

  function moveBy(offset: 1 | -1): void {
    setCardIndex(index => Math.min(Math.max(index + offset, 0), cardCount - 1));
  }

  function finish(): void {
    void saveSettings({tourDone: true});
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('Main');
    }
  }

  return {
    cardIndex,
    isLastCard,
    moveBy,
    finish,
    advance: isLastCard ? finish : () => moveBy(1),
  };
}
