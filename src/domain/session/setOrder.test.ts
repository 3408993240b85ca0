import { createSetLog, createSlot } from '@test/factories/records';

import {
  countSets,
  findNextPosition,
  getRestSeconds,
  isSetOpen,
  listPositions,
  type SetPosition,
} from './setOrder';

const squat = createSlot({ id: 'squat', targetSets: 2 });
const press = createSlot({ id: 'press', groupId: 'upper', targetSets: 2, restSeconds: 120 });
const pull = createSlot({ id: 'pull', groupId: 'upper', targetSets: 2, restSeconds: 120 });
const carry = createSlot({ id: 'carry', targetSets: 1 });
const slots = [squat, press, pull, carry];

const formatPosition = (position?: SetPosition | null) =>
  position && `${position.slot.id} ${position.setNumber}`;

function createLogs(...names: string[]) {
  return names.map((name) => {
    const [slotId, setNumber] = name.split(' ');
    return createSetLog({ slotId, setNumber: Number(setNumber) });
  });
}

test('orders a superset round by round', () => {
  expect(listPositions(slots, []).map(formatPosition)).toEqual([
    'squat 1',
    'squat 2',
    'press 1',
    'pull 1',
    'press 2',
    'pull 2',
    'carry 1',
  ]);
});

test('leaves an exercise with fewer sets out of the later rounds', () => {
  const circuit = [press, { ...pull, targetSets: 1 }];

  expect(listPositions(circuit, []).map(formatPosition)).toEqual(['press 1', 'pull 1', 'press 2']);
});

test('resumes at set 3 after 2 of 5 sets', () => {
  const positions = listPositions([{ ...squat, targetSets: 5 }], createLogs('squat 1', 'squat 2'));

  expect(formatPosition(positions.find(isSetOpen))).toBe('squat 3');
});

test('keeps both logs when two phones logged the same set', () => {
  expect(countSets([squat], createLogs('squat 1', 'squat 1'))).toEqual({
    loggedCount: 2,
    totalCount: 3,
  });
});

test('keeps a log beyond the target number of sets', () => {
  expect(countSets([carry], createLogs('carry 1', 'carry 2'))).toEqual({
    loggedCount: 2,
    totalCount: 2,
  });
});

describe('findNextPosition', () => {
  test('finishes a superset that was started from its second exercise', () => {
    const sets = createLogs('pull 1', 'press 2', 'pull 2');

    expect(formatPosition(findNextPosition(slots, sets, { slot: pull, setNumber: 2 }))).toBe(
      'press 1',
    );
  });

  test('returns to an exercise that was jumped over', () => {
    const next = findNextPosition(slots, createLogs('carry 1'), { slot: carry, setNumber: 1 });

    expect(formatPosition(next)).toBe('squat 1');
  });

  test('is null after the last set', () => {
    expect(
      findNextPosition([carry], createLogs('carry 1'), { slot: carry, setNumber: 1 }),
    ).toBeNull();
  });
});

describe('getRestSeconds', () => {
  test.each([
    ['rests between straight sets', squat, { slot: squat, setNumber: 2, log: null }, 150],
    ['does not rest within a round', press, { slot: pull, setNumber: 1, log: null }, 0],
    ['rests after a round', pull, { slot: press, setNumber: 2, log: null }, 120],
    ['does not rest after the last set', carry, null, 0],
  ])('%s', (_title, slot, next, expectedSeconds) => {
    expect(getRestSeconds({ slot, setNumber: 1 }, next)).toBe(expectedSeconds);
  });
});
