/** A notification trails its commit by about a millisecond. */
const WAIT_TIMEOUT_MS = 50;

/** The sequence of the latest notification that has arrived for one stream. */
export class NotifiedSequence {
  private sequence: number | undefined;
  private onChange: (() => void) | undefined;

  /** `sequence` is undefined when notifications may have been lost. */
  setSequence(sequence: number | undefined): void {
    this.sequence = sequence;
    this.onChange?.();
  }

  /**
   * Resolves to true once the notification of `expectedSequence` has arrived, and
   * to false if it is late or may be lost. Supports one caller at a time.
   */
  waitForSequence(expectedSequence: number): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, WAIT_TIMEOUT_MS, false);
      this.onChange = () => {
        const { sequence } = this;
        if (sequence === undefined || sequence >= expectedSequence) {
          clearTimeout(timer);
          resolve(sequence !== undefined);
        }
      };
      this.onChange();
    });
  }
}
