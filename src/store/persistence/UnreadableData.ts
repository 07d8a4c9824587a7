const MESSAGES = {
  failed: 'Your saved data could not be read. Nothing has been changed.',
  newer:
    'Your data was saved by a newer version of Longwick. Update the app to open it.',
};

/**
 * The saved data did not open, and was left as it is. The message is for the user.
 * It has no `cause`, since a parser's error can quote holdings into a crash report.
 */
export class UnreadableData extends Error {
  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}
