export function TablePanel(_props: {active: boolean}) {
  return null;
}
