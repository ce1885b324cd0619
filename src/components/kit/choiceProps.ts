/** What every control that offers a choice among values takes. */
export interface ChoiceProps<Value, Chosen = Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: Chosen;
  onChoose: (value: Value) => void;
}
