import { ObservableValue } from '@/utils/observableValue';

/** A value in localStorage. It survives a relaunch, and the panel and the phone frame share it. */
export function createLocalStorageValue<Value>(
  key: string,
  initialValue: Value,
): ObservableValue<Value> {
  const readValue = (): Value => JSON.parse(localStorage.getItem(key) ?? 'null') ?? initialValue;
  const observable = new ObservableValue(readValue());
  let isReading = false;
  observable.subscribe((value) => {
    if (!isReading) localStorage.setItem(key, JSON.stringify(value));
  });
  window.addEventListener('storage', (event) => {
    if (event.key !== key) return;
    isReading = true;
    observable.set(readValue());
    isReading = false;
  });
  return observable;
}
