import {useQuery} from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import {describeDiagnostics} from '../model/describeDiagnostics';

export function DiagnosticsScreen(): ReactElement {
  const container = useAppContainer();
  const {
    data: rows,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['diagnostics'],
    queryFn: () => describeDiagnostics(container),
    networkMode: 'always',
    gcTime: 0,
  });

  if (!rows) {
    return (
      <Screen title="Diagnostics">
        {isError ? (
          <ErrorState
            title="No details to show"
            message="Your phone didn't tell us its details."
            onRetry={refetch}
          />
        ) : (
          <SkeletonList label="Loading details" />
        )}
      </Screen>
    );
  }

  const message = rows.map(row => row.join(': ')).join('\n');
  return (
    <Screen
      title="Diagnostics"
      footer={
        <Button
          label="Share details"
          icon={Share}
          onPress={() =>
            container.services.share.open({kind: 'text', title: 'Wayvolt diagnostics', message})
          }
        />
      }>
      <Text color="foregroundMuted">
        These details help us find a problem. They include no locations, trips or account details.
      </Text>
      <Card className="gap-3">
        {rows.map(([label, value]) => (
          <View key={label} accessible className="flex-row justify-between gap-4">
            <Text color="foregroundMuted" className="flex-1">
              {label}
            </Text>
            <Text variant="captionBold" className="max-w-[55%] text-right">
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
