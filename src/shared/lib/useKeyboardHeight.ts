import {useEffect, useState} from 'react';
import {Dimensions, Keyboard} from 'react-native';

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      // Android's own `height` leaves out the navigation bar, which the app draws under.
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        setHeight(Dimensions.get('screen').height - endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
