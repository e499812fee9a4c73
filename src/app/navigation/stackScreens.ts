import type {ComponentType} from 'react';
import type {ScreenProps, StackRoutes} from '@/shared/navigation/routes';

export type StackScreens = {[Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>>};
