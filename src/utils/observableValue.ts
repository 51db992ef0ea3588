type Listener<Value> = (value: Value) => void;

export interface ReadonlyObservable<Value> {
  get(): Value;
  subscribe(listener: Listener<Value>): () => void;
}

/** State that a service owns and that the store mirrors. Values are replaced, never mutated. */
export class ObservableValue<Value> implements ReadonlyObservable<Value> {
  private readonly listeners = new Set<Listener<Value>>();

  constructor(private value: Value) {}

  get(): Value {
    return this.value;
  }

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }

  subscribe(listener: Listener<Value>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
