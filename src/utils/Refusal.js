/**
 * Something the app declines to do, as opposed to a fault in the device.
 * `reason` is a key of `strings.refusals`.
 */
export class Refusal extends Error {
  constructor(reason, options) {
    super(reason, options);
    this.reason = reason;
  }
}
