import type {Position} from '../../../model/geometry';

/** Group codes of the DXF Reference: https://help.autodesk.com/view/OARX/2024/ENU/. */
export const GROUP = {
  text: 1,
  name: 2,
  textPrefix: 3,
  layer: 8,
  point: 10,
  secondPoint: 11,
  thirdPoint: 12,
  fourthPoint: 13,
  elevation: 38,
  size: 40,
  bulge: 42,
  angle: 50,
  endAngle: 51,
  color: 62,
  flags: 70,
  extrusion: 210,
  trueColor: 420,
};

/** The Y and Z of a point have the code of its X plus one and two of these. */
const AXIS_CODE_STEP = 10;

export interface Group {
  code: number;
  value: string | number;
}

/** The groups of one entity, or of a part of it, in file order. */
export class DxfEntity {
  /** The vertices of a `POLYLINE`, or the attributes of an `INSERT`. */
  readonly children: DxfEntity[] = [];
  /** The number of characters that the entity and its children take in the file. */
  textLength = 0;

  constructor(readonly type: string, readonly groups: Group[]) {}

  hasGroup(code: number): boolean {
    return this.groups.some(group => group.code === code);
  }

  getText(code: number): string {
    return String(this.groups.find(group => group.code === code)?.value ?? '');
  }

  getNumber(code: number, fallback = 0): number {
    return Number(this.groups.find(group => group.code === code)?.value ?? fallback);
  }

  getNumbers(code: number): number[] {
    return this.groups.filter(group => group.code === code).map(group => Number(group.value));
  }

  getPoint(code = GROUP.point, defaultZ = 0): Position {
    return [
      this.getNumber(code),
      this.getNumber(code + AXIS_CODE_STEP),
      this.getNumber(code + 2 * AXIS_CODE_STEP, defaultZ),
    ];
  }

  getPoints(code = GROUP.point): Position[] {
    return this.splitAt(code).map(part => part.getPoint(code));
  }

  /** Returns the runs of groups that each start with `code`. */
  splitAt(code: number): DxfEntity[] {
    const parts: DxfEntity[] = [];
    for (const group of this.groups) {
      if (group.code === code) {
        parts.push(new DxfEntity(this.type, []));
      }
      parts.at(-1)?.groups.push(group);
    }
    return parts;
  }

  /** Returns the groups before the first one with `code`. */
  cutAt(code: number): DxfEntity {
    const end = this.groups.findIndex(group => group.code === code);
    return end < 0 ? this : new DxfEntity(this.type, this.groups.slice(0, end));
  }
}
