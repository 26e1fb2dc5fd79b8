import type {FrameType, ReportFrame} from '../../../model/reports/report';

export interface PropertiesProps<Type extends FrameType> {
  frame: ReportFrame<Type>;
  onChange(patch: Partial<ReportFrame<Type>['props']>): void;
}
