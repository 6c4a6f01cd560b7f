/** The fewest records of each shade. */
export const DENSITY_STEPS = [1, 2, 5, 20];

export const densityStepOf = (count: number) =>
  DENSITY_STEPS.filter((least) => count >= least).length - 1;
