import type { Job } from "@nested-list-notes/outline/job";

/** Short enough that a key or a tap in between is answered at once. */
const SLICE_MS = 25;

/** Runs `job` a slice at a time, with room for input and painting in between. */
export async function runJob<Result>(
  job: Job<Result>,
  onProgress?: (share: number) => void,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    const pauseAt = performance.now() + SLICE_MS;
    let step = job.next();
    while (!step.done && performance.now() < pauseAt) step = job.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
