import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import type {Choice} from './ChoiceChips';
import {Text} from './Text';

interface TabsProps<T> {
  tabs: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function Tabs<T>({tabs, value, onChange}: TabsProps<T>): ReactElement {
  return (
    <View className="border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow">
        <View role="tablist" className="grow flex-row">
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            return (
              <Pressable
                key={tab.label}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                className="min-w-11 grow items-center px-1 active:opacity-70">
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-[3px]',
                    isSelected ? 'border-primaryAction' : 'border-transparent',
                  )}>
                  <Text variant="control" color={isSelected ? 'primaryAction' : 'foregroundMuted'}>
                    {tab.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
