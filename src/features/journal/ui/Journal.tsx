import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Header} from '@/shared/ui/Header';
import {IconButton} from '@/shared/ui/IconButton';
import {EMPTY_FILTER, useJournal} from '../model/useJournal';
import {useTripSelection} from '../model/useTripSelection';
import {JournalHeader} from './JournalHeader';
import {JournalList} from './JournalList';
import {JournalToolbar} from './JournalToolbar';
import {NewJourneySheet} from './NewJourneySheet';
import {SelectionBar} from './SelectionBar';
import {ThumbnailRenderer} from './ThumbnailRenderer';

function EmptyJournal(): ReactElement {
  const openTab = useOpenTab();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={BookOpen}
        title="Your journal starts here"
        message="Every drive, ride, run and hike you record is kept here, with its route and photos."
        action={{label: 'Record your first trip', onPress: () => openTab('Record')}}
      />
    </ScrollView>
  );
}

export function Journal({importButton}: {importButton: ReactNode}): ReactElement {
  const {totals, rows, filter, changeFilter} = useJournal();
  const selection = useTripSelection();
  const {selectedTrips} = selection;

  const toolbar = (
    <JournalToolbar
      activity={filter.activity}
      onChangeActivity={activity => changeFilter({activity})}
      onStartSelection={selectedTrips ? undefined : selection.startSelection}
    />
  );
  const noMatches = (
    <EmptyState
      icon={SearchX}
      title="No trips match"
      message="Search looks at titles, notes, captions, places, countries and months."
      action={{label: 'Show all trips', onPress: () => changeFilter(EMPTY_FILTER)}}
    />
  );

  return (
    <View className="flex-1 bg-background">
      {selectedTrips ? (
        <Header
          title={selectedTrips.length > 0 ? `${selectedTrips.length} selected` : 'Select trips'}
          leading={
            <IconButton icon={X} label="Cancel selection" onPress={selection.endSelection} />
          }
        />
      ) : (
        <JournalHeader
          totals={totals}
          query={filter.query}
          onChangeQuery={query => changeFilter({query})}
          importButton={importButton}
        />
      )}
      <View className="flex-1">
        <ThumbnailRenderer />
        <View className="flex-1 bg-background">
          {totals ? (
            <JournalList
              rows={rows}
              selection={selection}
              header={toolbar}
              emptyState={noMatches}
            />
          ) : (
            <EmptyJournal />
          )}
        </View>
      </View>
      {selectedTrips && <SelectionBar selection={selection} />}
      <NewJourneySheet
        parts={selection.draftParts}
        onCreated={selection.openJourney}
        onClose={selection.discardDraft}
      />
    </View>
  );
}
