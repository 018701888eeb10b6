/** The segments of a path inside the data folder. One that could lead out of it is refused. */
export function pathSegments(path: string): string[] {
  const segments = path.split('/').filter(Boolean);
  if (path.startsWith('/') || /[\\\0]/.test(path) || segments.includes('..')) {
    throw new Error(`Not a path inside the data folder: ${path}`);
  }
  return segments;
}
