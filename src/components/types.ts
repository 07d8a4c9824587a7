/** A button, described for a part of the kit that draws it. */
export interface Action {
  label: string;
  onPress(): void;
}
