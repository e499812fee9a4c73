import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FriendAction, Person} from '@/domain/friends/friendship';
import {useFriendAction} from '@/entities/friend/model/useFriendAction';
import {PersonLabel} from '@/entities/friend/ui/PersonLabel';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';

export function PersonRow({person}: {person: Person}): ReactElement {
  const {displayName, relation} = person;
  const {runAction, confirmAndBlock, isBusy} = useFriendAction(person);
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function getButtonProps(label: string, action: FriendAction): ButtonProps {
    return {
      label,
      accessibilityLabel: `${label}: ${displayName}`,
      size: 'small',
      variant: action === 'request' || action === 'accept' ? 'primary' : 'secondary',
      isDisabled: isBusy,
      onPress: () => void runAction(action),
    };
  }

  async function removeFriend(): Promise<void> {
    setIsMenuOpen(false);
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: "You'll no longer see each other's friends-only trips.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction('remove');
    }
  }

  function block(): void {
    setIsMenuOpen(false);
    void confirmAndBlock();
  }

  return (
    <Card className="gap-3 py-3">
      <View className="flex-row items-center gap-1">
        <PersonLabel profile={person} />
        {relation === 'none' && (
          <Button {...getButtonProps('Add', 'request')} className="min-w-16" />
        )}
        {relation === 'blocked' ? (
          <Button {...getButtonProps('Unblock', 'unblock')} />
        ) : (
          <View className="-mr-2">
            <IconButton
              icon={Ellipsis}
              label={`More options: ${displayName}`}
              isDisabled={isBusy}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        )}
      </View>
      {relation === 'outgoing' && <Button {...getButtonProps('Cancel request', 'remove')} />}
      {relation === 'incoming' && (
        <View className="flex-row gap-2">
          <Button {...getButtonProps('Accept', 'accept')} className="flex-1" />
          <Button {...getButtonProps('Decline', 'remove')} className="flex-1" />
        </View>
      )}
      <Sheet isOpen={isMenuOpen} title={displayName} onClose={() => setIsMenuOpen(false)}>
        <View className="gap-2">
          {relation === 'friend' && (
            <ListRow icon={UserMinus} title="Remove friend" onPress={removeFriend} />
          )}
          <ListRow icon={Ban} title="Block this person" isDestructive onPress={block} />
        </View>
      </Sheet>
    </Card>
  );
}
