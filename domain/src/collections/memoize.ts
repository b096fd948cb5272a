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

const MAX_CACHED_KEY_COUNT = 2000;

/** Caches a number per text. The cache is emptied when it is full, so that it stays bounded. */
export function memoizeByText(compute: (text: string) => number): (text: string) => number {
  const outputs = new Map<string, number>();
  return (text) => {
    let output = outputs.get(text);
    if (output === undefined) {
      if (outputs.size >= MAX_CACHED_KEY_COUNT) outputs.clear();
      output = compute(text);
      outputs.set(text, output);
    }
    return output;
  };
}
