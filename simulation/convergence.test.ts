import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import type { Conversation, Page } from '@/services/api/types';

import * as invariants from './support/invariants';
import { createSharedList, disruptRandomly, makeRandomEdit } from './support/operations';
import { Phone, type Fault } from './support/phone';
import { createRandom } from './support/random';
import { setUpServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3').split(',').map(Number);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 200);

const FAULTS: Fault[] = ['lostRequest', 'lostResponse', 'serverError'];
const FAULT_PROBABILITY = 0.06;
/** The next edit waits for a connected phone's queue, so that the phones' writes interleave. */
const MAX_QUEUE_LENGTH = 12;
const MAX_EDIT_INTERVAL_MS = 20;
const SETTLE_TIMEOUT_MS = 120_000;

type Counts = Record<string, number>;

function increment(counts: Counts, name: string): void {
  counts[name] = (counts[name] ?? 0) + 1;
}

function getOthers(phones: Phone[], phone: Phone): Phone[] {
  return phones.filter((other) => other !== phone);
}

async function runOperations(phones: Phone[], seed: number): Promise<Counts> {
  const counts: Counts = {};
  const random = createRandom(seed);
  phones.forEach((phone, index) => {
    createSharedList({ phone, others: getOthers(phones, phone), random, text: `list ${index}` });
    const faultRandom = createRandom(seed * 10 + index);
    phone.chooseFault = () => {
      const fault = faultRandom.getBoolean(FAULT_PROBABILITY)
        ? faultRandom.pick(FAULTS)
        : undefined;
      if (fault) increment(counts, fault);
      return fault;
    };
  });

  for (let number = 1; number <= OPERATION_COUNT; number += 1) {
    const phone = random.pick(phones);
    assert.ok(phone);
    const disruption = await disruptRandomly(phone, random);
    if (disruption) increment(counts, disruption);
    makeRandomEdit({ phone, others: getOthers(phones, phone), random, text: `edit ${number}` });

    await setTimeout(random.getInteger(0, MAX_EDIT_INTERVAL_MS));
    await waitUntil(() => {
      const { mutations, delayedIds } = phone.state.queue;
      assert.ok(!phone.isConnected || mutations.length - delayedIds.length <= MAX_QUEUE_LENGTH);
    }, SETTLE_TIMEOUT_MS);
  }
  return counts;
}

/** Restores the network and waits. Nothing prompts the phones to refetch. */
async function settle(phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    phone.chooseFault = () => undefined;
    await phone.setConnected(true);
  }
  await Promise.all(phones.map((phone) => phone.waitForEmptyQueue(SETTLE_TIMEOUT_MS)));
}

async function assertConverged(phones: Phone[], phone: Phone): Promise<void> {
  const lists = await invariants.readLists(phone);
  const conversations = await phone.readServer<Page<Conversation>>('/conversations');
  await waitUntil(() => invariants.assertShowsLists(phone, lists));
  await waitUntil(() => invariants.assertShowsConversations(phone, conversations.items));

  invariants.assertCommittedOnce(phone);
  invariants.assertRefusalsJustified(phone, lists);
  invariants.assertLastChoicesStored(phone, lists);
  lists.forEach((list) => invariants.assertMatchesModel(phones, list));
  await invariants.assertMessagesStoredOnceInOrder(phone);
}

describe('three phones on a failing network', { concurrency: true }, () => {
  const getServerUrl = setUpServer();

  for (const seed of SEEDS) {
    it(`equal the database after ${OPERATION_COUNT} edits with seed ${seed}`, async (context) => {
      const phones = await Promise.all(
        ['a', 'b', 'c'].map((name) => Phone.signIn(getServerUrl(), `user_${name}${seed}`)),
      );
      context.after(() => phones.forEach((phone) => phone.stop()));

      const counts = await runOperations(phones, seed);
      await settle(phones);

      for (const phone of phones) {
        await assertConverged(phones, phone);
        phone.outcomes.forEach(({ outcome }) => increment(counts, outcome));
        phone.notices.forEach(({ type }) => increment(counts, `${type} notice`));
      }
      context.diagnostic(JSON.stringify(counts));
    });
  }
});
