const MAX_STEM_LENGTH = 60;

/** A title as a file name that every system takes, ending in the extension exactly once. */
export function safeFileName(title: string, extension: string): string {
  const suffix = extension ? `.${extension}` : '';
  const hasSuffix = suffix !== '' && title.toLowerCase().endsWith(suffix);
  const stem = (hasSuffix ? title.slice(0, -suffix.length) : title).replace(/[\p{Cc}/\\:*?"<>|]/gu, '-');
  const shortened = [...stem]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${shortened || 'file'}${hasSuffix ? title.slice(-suffix.length) : suffix}`;
}
