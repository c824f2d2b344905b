/** A Nitro object: shared between runtimes by reference, and unusable once disposed. */
export class HybridObject {
  private isDisposed = false;

  protected assertAlive() {
    if (this.isDisposed) throw new Error(`This ${this.constructor.name} has been disposed`);
  }

  dispose() {
    this.assertAlive();
    this.isDisposed = true;
  }
}
