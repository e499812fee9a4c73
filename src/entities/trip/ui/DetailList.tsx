import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Section} from '@/shared/ui/Section';
import {Text} from '@/shared/ui/Text';

interface DetailRow {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: string;
}

const COLLAPSED_ROW_COUNT = 5;

/** A titled card of rows, of which only the first few show until the user asks for all. */
export function DetailList({title, rows}: {title: string; rows: DetailRow[]}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      <View className={clsx(CARD_CLASSES, 'px-4 py-1')}>
        {visibleRows.map((row, index) => (
          <View
            key={index}
            accessible
            className={clsx(
              'flex-row items-center gap-3 py-2.5',
              index > 0 && 'border-t border-divider',
            )}>
            <Icon as={row.icon} color="primaryAction" />
            <View className="flex-1">
              <Text variant="rowTitle">{row.title}</Text>
              <Text variant="caption">{row.subtitle}</Text>
            </View>
            <Text variant="rowTitle">{row.value}</Text>
          </View>
        ))}
        {visibleRows.length < rows.length && (
          <Button
            label={`Show all ${rows.length}`}
            accessibilityLabel={`Show all ${rows.length} ${title.toLowerCase()}`}
            variant="plain"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Section>
  );
}
