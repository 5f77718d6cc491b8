/* eslint-disable no-control-regex -- File signatures contain control bytes. */
import { UnknownFormatError } from './importErrors';

const SIGNATURE_LENGTH = 12;
/** ZIP (xlsx, ods, Numbers, docx) and the older Office formats. */
const OFFICE_SIGNATURE = /^(?:PK\x03\x04|\xD0\xCF\x11\xE0)/;
/** PDF, PNG, JPEG, GIF, WebP and HEIC. */
const MEDIA_SIGNATURE =
  /^(?:%PDF-|\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF.{4}WEBP|\x00{3}.ftyp)/s;

/** Refuses the binary formats that users pick by mistake, for which "save it as UTF-8" is no cure. */
export function assertNotBinaryFile(bytes: Uint8Array): void {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (OFFICE_SIGNATURE.test(signature)) {
    throw new UnknownFormatError(
      'If it is an Excel or Numbers spreadsheet, save it as CSV (UTF-8) and import that file.',
    );
  }
  if (MEDIA_SIGNATURE.test(signature)) {
    throw new UnknownFormatError();
  }
}
