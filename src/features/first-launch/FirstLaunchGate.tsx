export function FirstLaunchGate({ children }: { children: React.ReactNode }): React.ReactNode {
  return children;
}
