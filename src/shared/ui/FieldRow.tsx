import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Form fields side by side, in columns of equal width. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, field => (
        <View className="flex-1">{field}</View>
      ))}
    </View>
  );
}
