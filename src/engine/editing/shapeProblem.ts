import type {Geometry} from '../../model/geometry';
import type {ShapeProblem} from '../../model/protocol/editing';
import {findValidityProblem, type ValidityReason} from '../geometry';

const REASONS: Record<ValidityReason, ShapeProblem['reason']> = {
  invalidCoordinate: 'invalidCoordinate',
  tooFewPoints: 'tooFewPoints',
  ringNotClosed: 'tooFewPoints',
  selfIntersection: 'selfIntersection',
  holeOutsideShell: 'misplacedRing',
  nestedHoles: 'misplacedRing',
  nestedShells: 'misplacedRing',
  disconnectedInterior: 'misplacedRing',
  duplicateRings: 'misplacedRing',
};

/** Groups the kernel's validity rules by what the user can do about them. */
export function findProblem(geometry: Geometry): ShapeProblem | null {
  const problem = findValidityProblem(geometry);
  return problem && {reason: REASONS[problem.reason], location: problem.location};
}
