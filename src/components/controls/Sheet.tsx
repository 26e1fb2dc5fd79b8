import {Overlay} from './Overlay';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';
import {useBackHandler} from './useBackHandler';

export interface SheetProps extends SheetPanelProps {
  /** True by default, for a sheet that is mounted only while it is open. */
  visible?: boolean;
}

/** A bottom sheet over the current route. */
export function Sheet({visible = true, ...panel}: SheetProps) {
  useBackHandler(visible, panel.onClose);
  if (!visible) {
    return null;
  }
  return (
    <Overlay modal={panel.modal ?? true}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}
