import fc from 'fast-check';

/** Steps of a property test in which older or newer bars join those held. */
export const arrivals = (show, mostOlder) => ({
  older: [
    fc.nat(mostOlder),
    (rig, count, held) =>
      show(rig, Object.assign(held, { from: Math.max(0, held.from - count) })),
  ],
  newer: [
    fc.nat(2),
    (rig, count, held) =>
      show(rig, Object.assign(held, { to: held.to + count })),
  ],
});
