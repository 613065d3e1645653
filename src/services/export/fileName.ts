const FALLBACK = 'animation';
// What a file system refuses, a URI reads as syntax, or turns the rest of the name around.
const UNSAFE = /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|%#^`{}[\]\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A project's name, in any script, as the name of a file. */
export function safeFileName(name: string, extension: string): string {
  const stem = name
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${RESERVED_ON_WINDOWS.test(stem) ? '_' : ''}${stem || FALLBACK}.${extension}`;
}
