import { createMemoryKeyValue } from '../support/services';

/**
 * `fails` rejects one operation. `lands` carries it out and then rejects.
 * `killed` stops that operation and all later ones from taking effect.
 */
export const FAULTS = ['fails', 'lands', 'killed'] as const;
type Fault = (typeof FAULTS)[number];

export function createFaultyKeyValue(contents = new Map<string, string>()) {
  const sound = createMemoryKeyValue(contents);
  let plan: { fault: Fault; left: number } | null = null;

  function faulty<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      const left = plan ? plan.left-- : 1;
      if (left > 0 || (left < 0 && plan?.fault !== 'killed')) {
        return operation(...args);
      }
      if (plan?.fault === 'lands') {
        await operation(...args);
      }
      throw new Error('Storage fault');
    };
  }

  return {
    contents,
    getItem: faulty(sound.getItem),
    setItem: faulty(sound.setItem),
    removeItem: faulty(sound.removeItem),
    getAllKeys: faulty(sound.getAllKeys),
    /** The fault strikes after `operations` more have gone well. */
    breakAfter(operations: number, fault: Fault) {
      plan = { fault, left: operations };
    },
    struck: () => plan !== null && plan.left < 0,
    mend() {
      plan = null;
    },
  };
}

/** Runs `attempt` with the fault one operation later each time, until it comes too late to strike. */
export async function atEachOperation(
  attempt: (operations: number) => Promise<boolean>,
) {
  let operations = 0;
  while (await attempt(operations)) {
    operations++;
  }
  return operations;
}
