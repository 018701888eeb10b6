export function RecorderBar(): React.ReactNode {
  return null;
}
