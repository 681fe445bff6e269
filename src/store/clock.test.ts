import { estimateClockOffset, getNextTimestamp } from './clock';
import type { Mutation } from './mutations/registry';
import { queueSlice } from './slices/queue';

describe('estimateClockOffset', () => {
  it('takes the middle of the round trip', () => {
    expect(estimateClockOffset(0, { sentAt: 1_000, receivedAt: 1_200, serverTime: 601_100 })).toBe(
      600_000,
    );
  });

  it('keeps an estimate that a slow response does not contradict', () => {
    expect(estimateClockOffset(0, { sentAt: 1_000, receivedAt: 9_000, serverTime: 1_050 })).toBe(0);
  });
});

describe('getNextTimestamp', () => {
  it.each([
    ['uses the corrected time', 500, 1, 1_000],
    ['increases within one millisecond', 1_000, 0, 1_001],
    ['stays ahead of the queue after the clock is set back', 900_000, 1, 900_001],
    ['forgets a far-future time once the queue is empty', 900_000, 0, 16_001],
  ])('%s', (_name, lastTimestamp, mutationCount, expectedTimestamp) => {
    const mutations = Array<Mutation>(mutationCount);
    const queue = { ...queueSlice.getInitialState(), lastTimestamp, mutations };

    expect(getNextTimestamp(queue, 1_000)).toBe(expectedTimestamp);
  });
});
