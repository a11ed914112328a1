// SCAFFOLD
export function RejectionNotice(_props: { visitId: string }): null {
  return null;
}
