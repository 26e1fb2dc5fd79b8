import {AppError} from '../../../model/errors/AppError';
import type {SqlFunctionName} from '../../../model/sql/functions';
import {isGeometryValue} from '../geometryValue';
import {readShape, type Shape} from '../Shape';
import type {FunctionDefinition, SqlResult, SqlValue} from './callbacks';
import {getHeldShape} from './heldShapes';
import {convertToNumber, convertToText} from './text';

const MAX_QUOTED_VALUE_LENGTH = 40;

/** Returns a short text for `value` in an error message. */
export function describeValue(value: SqlValue): string {
  if (value instanceof Uint8Array) {
    return isGeometryValue(value) ? 'GEOMETRY' : 'BLOB';
  }
  return String(value).slice(0, MAX_QUOTED_VALUE_LENGTH);
}

/** The arguments of one call, none of them NULL. Each getter throws for a value of another type. */
export class CallArguments {
  constructor(private readonly functionName: string, private readonly values: SqlValue[]) {}

  has(index: number): boolean {
    return index < this.values.length;
  }

  getShape(index: number): Shape {
    const value = this.values[index];
    const shape = isGeometryValue(value) ? readShape(value) : getHeldShape(value);
    if (!shape) {
      throw this.createError(index, 'sqlNotGeometry');
    }
    return shape;
  }

  getNumber(index: number, min = -Number.MAX_VALUE, max = Number.MAX_VALUE): number {
    const number = Number(convertToNumber(this.values[index]) ?? NaN);
    if (!(number >= min && number <= max)) {
      throw this.createError(index, 'sqlInvalidArgument');
    }
    return number;
  }

  getText(index: number): string {
    return convertToText(this.values[index] ?? '');
  }

  createError(index: number, code: 'sqlInvalidArgument' | 'sqlNotGeometry'): AppError {
    const value = describeValue(this.values[index]);
    const name = this.functionName;
    return new AppError(code, `Invalid argument ${index + 1} of ${name}: ${value}`, {
      name,
      position: index + 1,
      value,
    });
  }
}

/** Defines a function that returns NULL when any of its arguments is NULL. */
export function defineFunction(
  name: SqlFunctionName,
  argumentCounts: number[],
  call: (callArguments: CallArguments) => SqlResult,
): FunctionDefinition {
  return {
    name,
    argumentCounts,
    call: values => (values.includes(null) ? null : call(new CallArguments(name, values))),
  };
}
