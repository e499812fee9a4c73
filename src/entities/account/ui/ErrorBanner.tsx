import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {Banner} from '@/shared/ui/Banner';

export function ErrorBanner({message}: {message: string | null}): ReactElement | null {
  return message ? <Banner icon={CircleAlert} color="destructive" title={message} /> : null;
}
