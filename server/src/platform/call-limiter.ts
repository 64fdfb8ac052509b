import { TRPCError } from '@trpc/server';
import { millisecondsInMinute } from 'date-fns/constants';

export interface CallLimit {
  maxConcurrentCount: number;
  maxCountPerMinute: number;
  /** Shown to the member who exceeds the limit. */
  message: string;
}

/** Limits each member's calls on this process, without a database write. */
export class CallLimiter {
  private readonly activeCounts = new Map<string, number>();
  private readonly countsInMinute = new Map<string, number>();
  private currentMinute = 0;

  constructor(private readonly limit: CallLimit) {}

  /** Runs `call`, or throws TOO_MANY_REQUESTS. */
  async runCall<Result>(
    memberId: string,
    now: Date,
    call: () => Promise<Result>,
  ): Promise<Result> {
    this.admitCall(memberId, now);
    try {
      return await call();
    } finally {
      this.finishCall(memberId);
    }
  }

  private admitCall(memberId: string, now: Date): void {
    const minute = Math.floor(now.getTime() / millisecondsInMinute);
    if (minute !== this.currentMinute) {
      this.currentMinute = minute;
      this.countsInMinute.clear();
    }

    const { maxConcurrentCount, maxCountPerMinute, message } = this.limit;
    const activeCount = this.activeCounts.get(memberId) ?? 0;
    const countInMinute = this.countsInMinute.get(memberId) ?? 0;
    if (
      activeCount >= maxConcurrentCount ||
      countInMinute >= maxCountPerMinute
    ) {
      throw new TRPCError({ code: 'TOO_MANY_REQUESTS', message });
    }
    this.activeCounts.set(memberId, activeCount + 1);
    this.countsInMinute.set(memberId, countInMinute + 1);
  }

  private finishCall(memberId: string): void {
    const activeCount = this.activeCounts.get(memberId) ?? 0;
    if (activeCount > 1) {
      this.activeCounts.set(memberId, activeCount - 1);
    } else {
      this.activeCounts.delete(memberId);
    }
  }
}
