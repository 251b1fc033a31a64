/** The delimiters that the file readers accept, in order of preference. */
export const CSV_DELIMITERS = [',', ';', '\t', '|'];
