// SCAFFOLD
export function RejectionsScreen(): null {
  return null;
}
