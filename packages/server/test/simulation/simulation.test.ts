import { afterAll, beforeAll, test } from "vitest";
import { simulate, startWorld } from "./simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);
/** In these, a delete meets text that a damaged store or a refused change kept from view. */
const RARE_SEEDS = process.env.SIMULATION_SEEDS ? [] : [549, 1983, 51378];

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.server.close());

test.each([...RARE_SEEDS, ...Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index)])(
  "three devices end alike and lose no word, seed %i",
  (seed) => simulate(world, seed),
);
