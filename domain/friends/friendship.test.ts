import fc from 'fast-check';
import {
  applyFriendAction,
  createEmptyFriendship,
  getRelation,
  type FriendAction,
} from './friendship';

/** Each step is "<actor> <action>". Returns the relation as ann sees it, then as bob does. */
function getRelationsAfter(steps: string[]) {
  const friendship = steps.reduce(
    (current, step) => {
      const [actorId, action] = step.split(' ');
      return applyFriendAction(current, actorId, action as FriendAction);
    },
    createEmptyFriendship('ann', 'bob'),
  );
  return [getRelation(friendship, 'ann'), getRelation(friendship, 'bob')];
}

test.each([
  [['ann request'], ['outgoing', 'incoming']],
  [
    ['ann request', 'ann request'],
    ['outgoing', 'incoming'],
  ],
  [
    ['ann request', 'ann accept'],
    ['outgoing', 'incoming'],
  ],
  [
    ['ann request', 'bob accept'],
    ['friend', 'friend'],
  ],
  [
    ['ann request', 'bob request'],
    ['friend', 'friend'],
  ],
  [
    ['ann request', 'bob remove'],
    ['none', 'none'],
  ],
  [
    ['ann request', 'ann remove', 'bob accept'],
    ['none', 'none'],
  ],
  [
    ['ann request', 'bob accept', 'bob block', 'bob unblock'],
    ['none', 'none'],
  ],
  [
    ['ann block', 'bob block', 'bob unblock'],
    ['blocked', 'blockedByOther'],
  ],
])('%j gives %j', (steps, expected) => {
  expect(getRelationsAfter(steps)).toEqual(expected);
});

const bobSteps = fc.array(
  fc.constantFrom('bob request', 'bob accept', 'bob remove', 'bob block', 'bob unblock'),
);

test('no actions of one user alone make a friendship', () => {
  fc.assert(
    fc.property(bobSteps, steps => !getRelationsAfter(steps).includes('friend')),
    {seed: 8},
  );
});

test('no actions of a blocked user lift the block', () => {
  fc.assert(
    fc.property(bobSteps, steps => getRelationsAfter(['ann block', ...steps])[0] === 'blocked'),
    {seed: 8},
  );
});
