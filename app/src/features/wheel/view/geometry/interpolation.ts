/**
 * Reanimated has equivalents, but it cannot load under Node, where the geometry
 * is tested. A worklet must be declared before the worklets that call it.
 */

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Piecewise linear and clamped at both ends. `inputs` must ascend. */
export function interpolateLinear(
  value: number,
  inputs: readonly number[],
  outputs: readonly number[],
): number {
  'worklet';
  let index = 1;
  while (index < inputs.length - 1 && value > (inputs[index] ?? 0)) {
    index += 1;
  }
  const start = inputs[index - 1] ?? 0;
  const end = inputs[index] ?? 0;
  const fraction = clampNumber((value - start) / (end - start), 0, 1);
  return (
    (outputs[index - 1] ?? 0) * (1 - fraction) +
    (outputs[index] ?? 0) * fraction
  );
}
