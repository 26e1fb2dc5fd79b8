import {ScreenHeader} from '../controls';

export function TableHeader({onBack}: {onBack(): void}) {
  return <ScreenHeader title="" onBack={onBack} />;
}

export function DockedTableActions() {
  return null;
}
