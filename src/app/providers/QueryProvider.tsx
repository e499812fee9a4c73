import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useAppContainer, useIsForeground, useIsOnline} from '@/shared/container/useAppContainer';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {queries: {retry: false}, mutations: {networkMode: 'always'}},
  });
}

export function QueryProvider({children}: {children: ReactNode}): ReactElement {
  const [client] = useState(createQueryClient);
  const {partition} = useAppContainer().database;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  // One user's server data must never show to the next.
  useEffect(() => partition.subscribe(() => void client.resetQueries()), [client, partition]);
  useEffect(() => () => client.clear(), [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
