import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {getMeasurer} from '../../model/measure/measurer';
import type {Crs} from '../../model/projections/crs';
import {getDimension} from '../geometry';
import {getParts} from '../geometry/parts';
import {type AnalysisInput, findNumericFieldIndex} from './AnalysisRun';

/** Shares the values of chosen fields among the pieces of a feature, so that their total stays. */
export class ProportionalFields {
  /** The fields of the input. The shared ones become `float`, since a share is fractional. */
  readonly fields: FieldDefinition[];
  private readonly indices: number[];
  private readonly sourceSizes = new WeakMap<Geometry, number>();

  constructor(input: AnalysisInput, fieldNames: string[], private readonly crs: Crs) {
    this.indices = fieldNames.map(name => findNumericFieldIndex(input, name));
    this.fields = input.fields.map((field, index) =>
      this.indices.includes(index) ? {name: field.name, type: 'float', width: null} : field,
    );
  }

  /**
   * Returns the values for `piece` of a source: by area for polygons, by length for lines and by
   * count for points. A piece of a lower dimension, such as a road in a district, keeps them whole.
   */
  shareValues(
    values: AttributeValue[],
    getSource: () => Geometry,
    piece: Geometry,
  ): AttributeValue[] {
    if (this.indices.length === 0) {
      return values;
    }
    const source = getSource();
    if (source === piece || getDimension(source) !== getDimension(piece)) {
      return values;
    }
    const sourceSize = this.sourceSizes.get(source) ?? this.measureSize(source);
    this.sourceSizes.set(source, sourceSize);
    const share = this.measureSize(piece) / sourceSize;
    return values.map((value, index) =>
      value !== null && this.indices.includes(index) ? Number(value) * share : value,
    );
  }

  private measureSize(geometry: Geometry): number {
    switch (getDimension(geometry)) {
      case 2:
        return getMeasurer(this.crs).measureArea(geometry).value;
      case 1:
        return getMeasurer(this.crs).measureLength(geometry).value;
      default:
        return getParts(geometry).points.length;
    }
  }
}
