import {useMutation} from '@tanstack/react-query';
import type {ReportReason} from '@/domain/sharing/requests';
import type {TripReference} from '@/domain/sharing/sharedTrip';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';

/** Returns a function that sends a report and shows the outcome in a toast. */
export function useReportTrip({ownerId, tripId}: TripReference): (reason: ReportReason) => void {
  const {api} = useAppContainer();
  const showToast = useToast();
  const path = `/trips/${encodeURIComponent(ownerId)}/${encodeURIComponent(tripId)}/reports`;
  const {mutate} = useMutation({
    mutationFn: (reason: ReportReason) => api.post(path, {reason}),
    onSuccess: () => showToast({message: "Report sent. The owner won't see who sent it."}),
    onError: error =>
      showToast({
        message: describeApiError(error, {'not-found': "This trip isn't shared any more."}),
      }),
    gcTime: 0,
  });
  return mutate;
}
