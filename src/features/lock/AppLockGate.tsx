export function AppLockGate({ children }: { children: React.ReactNode }): React.ReactNode {
  return children;
}
