/** Starts the description of the security, which follows the issuer's name. */
const SECURITY_PATTERN =
  / (- |\(|(class|series|cl) [a-z]\b|common |capital stock|ordinary |ord |american deposit|sponsored |ad[rs]\b).*$/i;

const LEGAL_FORM_PATTERN =
  /(\.com|,? (and |& )?(inc|incorporated|corp|corporation|co|company|companies|holdings?|group|ltd|limited|plc|l\.?p|n\.?v|s\.?a|s\.p\.a|a\/s|ag|se|asa|new)\.?)+$/i;

/** `The Boeing Company` and `Boeing Company (The) Common Stock` both become `Boeing`. */
export function shortenCompanyName(listingName: string): string {
  return listingName
    .replace(/\s+/g, ' ')
    .replace(SECURITY_PATTERN, '')
    .trim()
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(/^the /i, '');
}
