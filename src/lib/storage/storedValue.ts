import type { KeyValueStorage } from '@/device/deviceServices';
import { ObservableValue, type ReadonlyObservable } from '@/utils/observableValue';

/** An observable record that persists as JSON. Fields missing from storage take their default. */
export class StoredValue<Value extends object> implements ReadonlyObservable<Value> {
  private readonly value: ObservableValue<Value>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    defaults: Value,
  ) {
    this.value = new ObservableValue(defaults);
  }

  async load(): Promise<void> {
    const json = await this.storage.getItem(this.key);
    if (json !== null) this.value.set({ ...this.get(), ...(JSON.parse(json) as Partial<Value>) });
  }

  get(): Value {
    return this.value.get();
  }

  subscribe(listener: (value: Value) => void): () => void {
    return this.value.subscribe(listener);
  }

  /** Applies `changes` at once, and resolves when they are stored. */
  update(changes: Partial<Value>): Promise<void> {
    this.value.set({ ...this.get(), ...changes });
    return this.storage.setItem(this.key, JSON.stringify(this.get()));
  }
}
