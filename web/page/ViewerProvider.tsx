import type {Auth, UserCredential} from 'firebase/auth';
import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import type {Units} from '@/domain/format/measurements';
import type {OAuthProviderId} from '@/shared/services/accountServices';
import type {PlatformMapProps} from '@/shared/services/mapTypes';
import {ThemeScope} from '@/shared/theme/ThemeScope';

export interface AuthServices {
  auth: Auth;
  /** Resolves with null when the user cancels. */
  signInWithProvider(providerId: OAuthProviderId): Promise<UserCredential | null>;
}

export interface ViewerServices {
  MapView: ComponentType<PlatformMapProps>;
  /** Imports Firebase, which only the signed-in route needs. */
  loadAuthServices(): Promise<AuthServices>;
}

interface Viewer extends Pick<ViewerServices, 'MapView'> {
  baseUrl: string;
  units: Units;
  setUnits: (units: Units) => void;
}

const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) {
    throw new Error('useViewer requires a ViewerProvider');
  }
  return viewer;
}

export function ViewerProvider({
  children,
  ...props
}: Pick<Viewer, 'baseUrl' | 'MapView'> & {children: ReactNode}): ReactElement {
  const [units, setUnits] = useState<Units>('metric');
  return (
    <ViewerContext value={{...props, units, setUnits}}>
      <ThemeScope scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</ThemeScope>
    </ViewerContext>
  );
}
