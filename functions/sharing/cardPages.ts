import {FieldPath, type Query, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {buildQueryKeys, type DiscoverFilter} from '@/domain/sharing/discoverIndex';
import {CARD_PAGE_SIZE, documentIdSchema} from '@/domain/sharing/requests';
import {
  getCardId,
  type CardCursor,
  type CardPage,
  type SharedTripCard,
  type TripReference,
} from '@/domain/sharing/sharedTrip';
import {loadRelations} from '../friends/friendships';
import {getCardCollection, type CardDocument} from './cardIndex';
import {resolveCard, type CardRequest} from './resolveCard';

/** Firestore's limit for an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

function compareNewestFirst(first: QueryDocumentSnapshot, second: QueryDocumentSnapshot): number {
  return second.get('startAt') - first.get('startAt') || (first.id < second.id ? 1 : -1);
}

/** Returns the next page of the union of `queries`, reading at most one page from each. */
async function loadPage(
  request: CardRequest,
  queries: Query[],
  cursor: CardCursor | null,
): Promise<CardPage> {
  const results = await Promise.all(
    queries
      .map(query => query.orderBy('startAt', 'desc').orderBy(FieldPath.documentId(), 'desc'))
      .map(query => (cursor ? query.startAfter(cursor.startAt, cursor.cardId) : query))
      .map(query => query.select('ownerId', 'tripId', 'version', 'startAt', 'card'))
      .map(query => query.limit(CARD_PAGE_SIZE + 1).get()),
  );
  const candidates = results.flatMap(({docs}) => docs).sort(compareNewestFirst);
  const entries = candidates.slice(0, CARD_PAGE_SIZE).map(doc => doc.data() as CardDocument);
  const cards = await Promise.all(entries.map(entry => resolveCard(request, entry, entry)));
  const last = candidates.length > CARD_PAGE_SIZE ? entries[CARD_PAGE_SIZE - 1] : null;
  return {
    cards: cards.filter(card => card !== null),
    nextCursor: last && {startAt: last.startAt, cardId: getCardId(last)},
  };
}

export async function loadFeedPage(
  request: CardRequest & {viewerId: string},
  cursor: CardCursor | null,
): Promise<CardPage> {
  const {firestore} = request.dependencies;
  const relations = await loadRelations(firestore, request.viewerId);
  const friendIds = [...relations.keys()].filter(userId => relations.get(userId) === 'friend');
  const queries: Query[] = [];
  for (let start = 0; start < friendIds.length; start += MAX_IN_VALUE_COUNT) {
    const ownerIds = friendIds.slice(start, start + MAX_IN_VALUE_COUNT);
    queries.push(getCardCollection(firestore).where('ownerId', 'in', ownerIds));
  }
  return loadPage(request, queries, cursor);
}

export function loadDiscoverPage(
  request: CardRequest,
  filter: DiscoverFilter,
  cursor: CardCursor | null,
): Promise<CardPage> {
  const cards = getCardCollection(request.dependencies.firestore);
  const query = cards.where('searchKeys', 'array-contains-any', buildQueryKeys(filter));
  return loadPage({...request, isPublicOnly: true}, [query], cursor);
}

/** Returns the cards of those `references` that the viewer may see. */
export async function loadCards(
  request: CardRequest,
  references: TripReference[],
): Promise<SharedTripCard[]> {
  const collection = getCardCollection(request.dependencies.firestore);
  const cards = await Promise.all(
    references
      .filter(({ownerId, tripId}) =>
        [ownerId, tripId].every(id => documentIdSchema.isValidSync(id)),
      )
      .map(async reference => {
        const entry = await collection.doc(getCardId(reference)).get();
        return resolveCard(request, reference, entry.data() as CardDocument | undefined);
      }),
  );
  return cards.filter(card => card !== null);
}
