// SCAFFOLD
export function ChangeNameScreen(): null {
  return null;
}
