import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallResult, ServerFailureReason } from '../domain/callables/callable';
import type { RewriteInput } from '../domain/callables/rewriteDescription';
import { countMismatches, findFactMismatches } from '../domain/rewrite/findFactMismatches';
import { createRequestThrottle } from '../services/createRequestThrottle';

type FailureReason = ServerFailureReason | 'timeout';
type RewriteResult = CallResult<{ text: string }>;

type RewriteOutcome =
  | { status: 'queued' | 'loading' | 'cancelled' | 'unchanged' | 'outdated' }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'proposed' | 'mismatched' | 'accepted'; text: string };

export interface RewriteBatchItem {
  entryId: string;
  start: number;
  input: RewriteInput;
  outcome: RewriteOutcome;
}

interface RewriteBatchState {
  items: readonly RewriteBatchItem[];
  /** True while the batch waits for the rate limit. */
  isPaused: boolean;
  /** Requests a proposal for each item that is queued, failed or cancelled. */
  startRequests(): Promise<void>;
  /** Sends no more requests, and drops the reply to the current one. */
  cancelRequests(): void;
  setOutcome(entryId: string, outcome: RewriteOutcome): void;
}

/** Failures of one request. Any other would repeat for every remaining item, so it ends the batch. */
const ITEM_FAILURE_REASONS: readonly FailureReason[] = ['unavailable', 'timeout', 'invalid'];

export function isItemPending({ outcome }: RewriteBatchItem): boolean {
  return outcome.status === 'queued' || outcome.status === 'loading';
}

export function isItemRetryable({ outcome }: RewriteBatchItem): boolean {
  return outcome.status === 'failed' || outcome.status === 'cancelled';
}

function getOutcome(original: string, result: RewriteResult): RewriteOutcome {
  if (result.status === 'failed') return result;
  const { text } = result.data;
  if (text === original) return { status: 'unchanged' };
  const hasMismatch = countMismatches(findFactMismatches(original, text)) > 0;
  return { status: hasMismatch ? 'mismatched' : 'proposed', text };
}

export function createRewriteBatch(
  sources: readonly Omit<RewriteBatchItem, 'outcome'>[],
  requestRewrite: (input: RewriteInput) => Promise<RewriteResult>,
): StoreApi<RewriteBatchState> {
  return createStore<RewriteBatchState>()((set, get) => {
    const sendThrottledRequest = createRequestThrottle((isPaused) => set({ isPaused }));
    let controller = new AbortController();

    function setOutcomes(isSelected: (item: RewriteBatchItem) => boolean, outcome: RewriteOutcome) {
      set(({ items }) => ({
        items: items.map((item) => (isSelected(item) ? { ...item, outcome } : item)),
      }));
    }

    function setOutcome(entryId: string, outcome: RewriteOutcome) {
      setOutcomes((item) => item.entryId === entryId, outcome);
    }

    function cancelRequests() {
      controller.abort();
      setOutcomes(isItemPending, { status: 'cancelled' });
    }

    async function startRequests() {
      cancelRequests();
      controller = new AbortController();
      const { signal } = controller;
      setOutcomes(isItemRetryable, { status: 'queued' });

      // A note that repeats costs one request, and reads the same on every line of the invoice.
      const resultsByInput = new Map<string, RewriteResult>();
      for (const { entryId, input } of get().items.filter(isItemPending)) {
        setOutcome(entryId, { status: 'loading' });
        const inputKey = JSON.stringify(input);
        const result =
          resultsByInput.get(inputKey) ??
          (await sendThrottledRequest(() => requestRewrite(input), signal));
        if (!result) return;
        resultsByInput.set(inputKey, result);
        setOutcome(entryId, getOutcome(input.text, result));
        if (result.status === 'failed' && !ITEM_FAILURE_REASONS.includes(result.reason)) {
          cancelRequests();
          return;
        }
      }
    }

    return {
      items: sources.map((source) => ({ ...source, outcome: { status: 'queued' } })),
      isPaused: false,
      startRequests,
      cancelRequests,
      setOutcome,
    };
  });
}
