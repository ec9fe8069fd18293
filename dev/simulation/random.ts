/** A seeded source for the choices that depend on the state of a run, such as a record to edit. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but excluding, 1. The algorithm is SplitMix32. */
  getFraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickOne<const Value>(values: readonly Value[]): Value {
    if (values.length === 0) throw new RangeError('values must not be empty.');
    return values[this.getInteger(0, values.length - 1)] as Value;
  }

  createUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () =>
      this.getInteger(0, 15).toString(16),
    );
  }

  /** Returns an independent source, whose use leaves the sequence of this one unchanged. */
  fork(): Random {
    return new Random(this.getInteger(0, 2 ** 32 - 1));
  }
}
