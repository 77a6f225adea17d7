export type PackageProblem =
  'invalid' | 'newerVersion' | 'missingMedia' | 'ambiguous' | 'tooLarge';

export class PackageError extends Error {
  override name = 'PackageError';
  readonly problem: PackageProblem;

  constructor(problem: PackageProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

export function assertValid(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new PackageError('invalid', message);
  }
}

export function assertWithinLimit(
  quantityName: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new PackageError(
      'tooLarge',
      `${quantityName} is ${value}, above the limit of ${limit}`,
    );
  }
}
