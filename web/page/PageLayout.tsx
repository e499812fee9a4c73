import type {ReactElement, ReactNode} from 'react';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Logo} from '@/shared/ui/Logo';
import {useViewer} from './ViewerProvider';

interface PageLayoutProps {
  /** Shown at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

export function PageLayout({actions, children}: PageLayoutProps): ReactElement {
  const {baseUrl} = useViewer();
  return (
    <div className="flex min-h-dvh flex-col bg-background">
      <header className="top-0 z-10 lg:sticky">
        <ThemeScope scheme="dark">
          <div className="flex min-h-16 flex-wrap items-center justify-between gap-x-3 bg-headerBackground px-4 py-2.5">
            <a href={`${baseUrl}/me`} aria-label="Wayvolt: your trips">
              <Logo />
            </a>
            {actions}
          </div>
        </ThemeScope>
      </header>
      <main className="flex grow flex-col">{children}</main>
    </div>
  );
}
