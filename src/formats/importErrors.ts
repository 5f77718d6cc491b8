import { UserFacingError } from '../utils/errors';

export const NOT_A_BUNDLE_MESSAGE = "This file isn't a quote bundle.";
const SUPPORTED_FORMATS_HINT =
  'You can import Epigraph files, Kindle clippings, Readwise and Goodreads exports, CSV spreadsheets and text lists.';

/** A file that cannot be imported. `message` is `title` and `hint`, one on each line. */
export class ImportRefusedError extends UserFacingError {
  readonly title: string;
  readonly hint: string;

  constructor(title: string, hint: string) {
    super(`${title}\n${hint}`);
    this.title = title;
    this.hint = hint;
  }
}

export class UnknownFormatError extends ImportRefusedError {
  constructor(hint: string = SUPPORTED_FORMATS_HINT) {
    super(NOT_A_BUNDLE_MESSAGE, hint);
  }
}

export class NewerVersionError extends ImportRefusedError {
  constructor() {
    super(
      'This file was made by a newer version of Epigraph.',
      'Please update the app, then import it again.',
    );
  }
}

export class TextEncodingError extends ImportRefusedError {
  constructor() {
    super(
      "This file isn't in the UTF-8 text encoding.",
      'Save it as UTF-8 and import it again. In Excel, choose Save As, then “CSV UTF-8”.',
    );
  }
}

export class ImportTooLargeError extends ImportRefusedError {
  constructor(limitDescription: string) {
    super(
      'This file is too large to import.',
      `The limit is ${limitDescription}. Split it into smaller files and import each one.`,
    );
  }
}
