/**
 * Caches `compute` per object identity. Feed data keeps its identity until it changes, so an index
 * or a sort over it runs once per refresh and is released with the data.
 */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    if (!outputs.has(input)) outputs.set(input, compute(input));
    return outputs.get(input) as Output;
  };
}
