/** Input that cannot be used. The message is for the owner, and names the cause. */
export class Refusal extends Error {
  /** The typed answer at fault, if the owner can simply give it again. */
  readonly field?: string;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}
