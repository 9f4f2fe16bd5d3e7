/** One failed check. `field` is a path within the item, coaching card or pack. */
export interface Problem {
  readonly field: string;
  readonly message: string;
}

export function checkCondition(isValid: boolean, field: string, message: string): Problem[] {
  return isValid ? [] : [{ field, message }];
}

/** Runs `check`, and reports an error that it throws as a problem with `field`. */
export function catchProblems(field: string, check: () => Problem[]): Problem[] {
  try {
    return check();
  } catch (error) {
    return [{ field, message: (error as Error).message }];
  }
}
