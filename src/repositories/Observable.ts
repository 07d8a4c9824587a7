import { createCell, type Cell } from '../utils/createCell';

/** A cell that only its subclass can set, in the shape that `useSyncExternalStore` takes. */
export class Observable<T> {
  readonly current: Cell<T>['current'];
  readonly subscribe: Cell<T>['subscribe'];
  protected readonly publish: Cell<T>['set'];

  constructor(initial: T) {
    const cell = createCell(initial);
    this.current = cell.current;
    this.subscribe = cell.subscribe;
    this.publish = cell.set;
  }
}
