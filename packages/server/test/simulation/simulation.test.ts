import { afterAll, beforeAll, test } from "vitest";
import { simulate, startWorld } from "./simulation";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 200);

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.server.close());

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  "three devices end alike and lose no word, seed %i",
  (seed) => simulate(world, seed),
);
