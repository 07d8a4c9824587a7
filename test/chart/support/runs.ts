/** The unbroken runs of `0..length` where `test` holds, as `[first, size]`. */
export function runsWhere(length, test) {
  const runs = [];
  for (let index = 0; index < length; index++) {
    const last = runs.at(-1);
    if (test(index)) {
      if (last && last[0] + last[1] === index) {
        last[1] += 1;
      } else {
        runs.push([index, 1]);
      }
    }
  }
  return runs;
}
