import once from 'lodash/once';
import PQueue from 'p-queue';
import {
  callBackend,
  Refusal,
  Unreachable,
  type BackendCall,
} from '../services/callBackend';
import type { Services } from '../services/types';
import type { Unsubscribe } from '../types';
import { stopAll } from '../utils/stopAll';
import { Observable } from './Observable';

export type ConnectionState =
  | 'online'
  | 'offline'
  | 'unreachable'
  | 'rateLimited';

const TIMEOUT_MS = 10_000;
const PAUSE_MS = 60_000;
const PAUSE_KEY = 'market:pausedAt';
const TOO_MANY_REQUESTS = 429;
const FIRST_SERVER_FAULT = 500;

/** The gate that every market request passes, and so the one judge of whether the market can be reached. */
export class Connection extends Observable<ConnectionState> {
  private readonly inFlight = new PQueue();
  private pausedAt = -Infinity;
  private answered = true;
  private sent = 0;
  private newestJudged = 0;

  constructor(private readonly services: Services) {
    super(services.online.current() ? 'online' : 'offline');
  }

  /** Follows the network and the end of a pause. Without it, only requests move the state. */
  watch(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const awaitPauseEnd = (): void => {
      this.update();
      clearTimeout(timer);
      if (this.pauseLeft() > 0) {
        timer = setTimeout(awaitPauseEnd, this.pauseLeft());
      }
    };
    const stops = [
      this.subscribe(awaitPauseEnd),
      this.services.online.subscribe(() => this.judge(++this.sent, true)),
      () => clearTimeout(timer),
    ];
    awaitPauseEnd();
    this.restorePause();
    return stopAll(stops);
  }

  /**
   * Rejects with `Refusal` or `Unreachable`, at once when offline or paused.
   * Nobody waits for a `quiet` call, so its failure raises no notice.
   */
  send<T>(call: BackendCall<T>, { quiet = false } = {}): Promise<T> {
    return this.inFlight.add(async () => {
      await this.admit();
      const turn = ++this.sent;
      try {
        const reply = await callBackend(this.services.backend, {
          timeoutMs: TIMEOUT_MS,
          ...call,
        });
        this.judge(turn, true);
        return reply;
      } catch (error) {
        const status = error instanceof Refusal ? error.status : Infinity;
        if (status === TOO_MANY_REQUESTS) {
          await this.pause();
        }
        if (!quiet) {
          this.judge(turn, status < FIRST_SERVER_FAULT);
        }
        throw error;
      }
    });
  }

  /** Resolves when no request is in flight. */
  idle(): Promise<void> {
    return this.inFlight.onIdle();
  }

  /** Whether a request would leave the phone. */
  mayTry(): boolean {
    return this.current() === 'online' || this.current() === 'unreachable';
  }

  /** What to tell the user of a request that has just failed. */
  blame(): 'offline' | 'failed' {
    return this.services.online.current() ? 'failed' : 'offline';
  }

  private async admit(): Promise<void> {
    await this.restorePause();
    this.update();
    if (this.current() === 'offline') {
      throw new Unreachable();
    }
    if (this.current() === 'rateLimited') {
      throw new Refusal(
        TOO_MANY_REQUESTS,
        'RATE_LIMITED',
        'Too many requests. Try again in a minute.',
      );
    }
  }

  /** A request that hung says nothing once a later one has ended. */
  private judge(turn: number, answered: boolean): void {
    if (turn > this.newestJudged) {
      this.newestJudged = turn;
      this.answered = answered;
    }
    this.update();
  }

  private readonly restorePause = once(async (): Promise<void> => {
    const stored = await this.services.keyValue
      .getItem(PAUSE_KEY)
      .catch(() => null);
    this.pausedAt = Number(stored ?? -Infinity);
    this.update();
  });

  private async pause(): Promise<void> {
    this.pausedAt = this.services.clock.now();
    this.update();
    // Unstored, the pause still holds for as long as this process lives.
    await this.services.keyValue
      .setItem(PAUSE_KEY, String(this.pausedAt))
      .catch(() => {});
  }

  /** Setting the clock back ends a pause, where it could otherwise stretch it for days. */
  private pauseLeft(): number {
    const elapsed = this.services.clock.now() - this.pausedAt;
    return elapsed >= 0 ? Math.max(0, PAUSE_MS - elapsed) : 0;
  }

  private update(): void {
    if (!this.services.online.current()) {
      this.publish('offline');
    } else if (this.pauseLeft() > 0) {
      this.publish('rateLimited');
    } else {
      this.publish(this.answered ? 'online' : 'unreachable');
    }
  }
}
