/** Long work that pauses often, yielding the share that is done, so that its caller can paint. */
export type Job<Result> = Generator<number, Result, void>;

/** `job` as the part of a longer one that lies between two shares. */
export function* stage<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
