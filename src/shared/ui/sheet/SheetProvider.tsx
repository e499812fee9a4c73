import {PortalHost, PortalProvider} from '@gorhom/portal';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {ConfirmProvider} from './ConfirmProvider';
import {createSheetStack, SheetStackContext} from './sheetStack';

/** Draws sheets above `children`. Sheet content can use every provider that encloses this one. */
export function SheetProvider({children}: {children: ReactNode}): ReactElement {
  const [stack] = useState(createSheetStack);
  const hasOpenSheet = useStore(stack, ({openIds}) => openIds.length > 0);
  return (
    <SheetStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <ConfirmProvider>
          <View
            collapsable={false}
            className="flex-1"
            importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}>
            {children}
          </View>
          <PortalHost name="root" />
        </ConfirmProvider>
      </PortalProvider>
    </SheetStackContext>
  );
}
