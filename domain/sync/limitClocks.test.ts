import {applyChanges, createEmptyRecord, limitClocks} from './storedRecord';

function writeTitleAt(time: number, deviceId: string, record = createEmptyRecord('t1')) {
  return applyChanges(record, {title: deviceId}, time, deviceId);
}

test('a clock in the past is kept', () => {
  const limited = limitClocks(writeTitleAt(100, 'a'), createEmptyRecord('t1'), 500, 'a');

  expect(limited.clocks.title).toBe('000000000000100-a');
});

test('a clock in the future moves back to now', () => {
  const limited = limitClocks(writeTitleAt(9_000, 'a'), createEmptyRecord('t1'), 500, 'a');

  expect(limited.clocks.title).toBe('000000000000500-a');
});

test("an edit stays newer than the server's version when that is in the future too", () => {
  const remote = writeTitleAt(8_000, 'b');

  const limited = limitClocks(writeTitleAt(9_000, 'a', remote), remote, 500, 'a');

  expect(limited.clocks.title).toBe('000000000008001-a');
});
