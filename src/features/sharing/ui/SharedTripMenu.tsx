import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {REPORT_REASONS, type ReportReason} from '@/domain/sharing/requests';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {useFriendAction} from '@/entities/friend/model/useFriendAction';
import {useFriends} from '@/entities/friend/model/useFriends';
import type {SharedTripSource} from '@/entities/trip/api/fetchSharedTrip';
import {useUserId} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useToast} from '@/shared/ui/Toast';
import {useReportTrip} from '../model/useReportTrip';

const REASON_LABELS: Record<ReportReason, string> = {
  privacy: "It exposes someone's privacy",
  offensive: "It's offensive or abusive",
  spam: "It's spam or advertising",
  dangerous: "It's dangerous or illegal",
};

export function SharedTripMenu({
  shared: {view, owner},
  source,
}: {
  shared: SharedTrip;
  source: SharedTripSource;
}): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const userId = useUserId();
  const {runAction, confirmAndBlock} = useFriendAction(owner);
  const people = useFriends().data?.people;
  const reportTrip = useReportTrip({ownerId: owner.userId, tripId: view.id});
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isOwn = userId === owner.userId;
  const isStranger = !isOwn && people?.every(person => person.userId !== owner.userId);

  function closeAndRun(action: () => unknown): () => void {
    return () => {
      closeSheet();
      action();
    };
  }

  async function addFriend(): Promise<void> {
    if (await runAction('request')) {
      showToast({message: 'Friend request sent'});
    }
  }

  async function block(): Promise<void> {
    if (await confirmAndBlock()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        isFloating
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title="Options" onClose={closeSheet}>
        <View className="gap-2">
          <ListRow
            icon={GitCompare}
            title="Compare with my trip"
            onPress={closeAndRun(() => navigation.navigate('Compare', {first: source}))}
          />
          {isStranger && (
            <ListRow
              icon={UserPlus}
              title={`Add ${owner.displayName} as a friend`}
              onPress={closeAndRun(addFriend)}
            />
          )}
          {!isOwn && (
            <ListRow
              icon={Flag}
              title="Report this trip"
              subtitle={userId ? undefined : 'Sign in first'}
              onPress={
                userId
                  ? () => setOpenSheet('report')
                  : closeAndRun(() => navigation.navigate('SignIn'))
              }
            />
          )}
          {!isOwn && userId && (
            <ListRow
              icon={Ban}
              title={`Block ${owner.displayName}`}
              isDestructive
              onPress={closeAndRun(block)}
            />
          )}
        </View>
      </Sheet>
      <Sheet isOpen={openSheet === 'report'} title="What's wrong with it?" onClose={closeSheet}>
        <View className="gap-2">
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={REASON_LABELS[reason]}
              onPress={closeAndRun(() => reportTrip(reason))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
