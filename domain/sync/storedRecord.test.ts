import {applyChanges, createEmptyRecord, createTombstone, mergeRecords} from './storedRecord';

const original = applyChanges(createEmptyRecord('t1'), {title: 'Ride', notes: ''}, 1_000, 'a');

test('edits of different fields both survive a merge', () => {
  const first = applyChanges(original, {title: 'Lake ride', notes: ''}, 3_000, 'a');
  const second = applyChanges(original, {title: 'Ride', notes: 'Windy'}, 2_000, 'b');

  expect(mergeRecords(first, second).fields).toEqual({title: 'Lake ride', notes: 'Windy'});
});

test('the later edit of one field wins', () => {
  const earlier = applyChanges(original, {title: 'Earlier'}, 2_000, 'b');
  const later = applyChanges(original, {title: 'Later'}, 3_000, 'a');

  expect(mergeRecords(later, earlier).fields.title).toBe('Later');
});

test('an edit wins over the value it replaced when the device time is behind', () => {
  const edited = applyChanges(original, {title: 'Edited'}, 5, 'b');

  expect(mergeRecords(original, edited).fields.title).toBe('Edited');
});

test('a tombstone wins over a later edit', () => {
  const edited = applyChanges(original, {title: 'Edited'}, 9_000, 'b');

  expect(mergeRecords(edited, createTombstone('t1')).isDeleted).toBe(true);
});
