import {useState} from 'react';
import {useSaveSettings} from '@/entities/settings/model/useSaveSettings';
import {useBackButton} from '@/shared/lib/useBackButton';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

interface Tour {
  cardIndex: number;
  isLastCard: boolean;
  advance: () => void;
  finish: () => void;
}

export function useTour(cardCount: number): Tour {
  const [cardIndex, setCardIndex] = useState(0);
  const saveSettings = useSaveSettings();
  const navigation = useAppNavigation();
  const isLastCard = cardIndex === cardCount - 1;
  useBackButton(cardIndex > 0, () => setCardIndex(cardIndex - 1));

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
    finish,
    advance: isLastCard ? finish : () => setCardIndex(cardIndex + 1),
  };
}
