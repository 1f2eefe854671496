import type { DirectoryEntry } from './api';
import { normalizeWords } from './words';

/** A row shows a name or a unit label, never both, so a visitor cannot learn where someone lives. */
export interface DirectoryRow {
  id: string;
  kind: 'name' | 'unit';
  entry: DirectoryEntry;
  /** The normalized words of the displayed text. */
  words: string[];
  /** `words` with nothing between them, so that `obrien` finds O'Brien. */
  searchKey: string;
  sortKey: string;
}

/** Normalized and sorted once per directory change, so that a keystroke only filters. */
export interface DirectoryIndex {
  nameRows: DirectoryRow[];
  unitRows: DirectoryRow[];
  /** Every name, then the units that are listed under their label alone. */
  browsingRows: DirectoryRow[];
}

const UNIT_PREFIX = /^(unite?|apt|app|appartement|apartment|suite|logement)$/;

function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=.)/, '');
}

function buildNameRow(entry: DirectoryEntry): DirectoryRow {
  const words = normalizeWords(entry.directoryName);
  return {
    id: `name:${entry.unitId}`,
    kind: 'name',
    entry,
    words,
    searchKey: words.join(''),
    // Leading initials go last, which files "É. Côté" under C.
    sortKey: words.join(' ').replace(/^((?:\S )+)(.+)$/, '$2 $1'),
  };
}

function buildUnitRow(entry: DirectoryEntry): DirectoryRow {
  const words = normalizeWords(entry.label);
  return {
    id: `unit:${entry.unitId}`,
    kind: 'unit',
    entry,
    words,
    searchKey: words.join(''),
    // Padding sorts 2 before 10.
    sortKey: words.join(' ').replace(/\d+/g, digits => digits.padStart(8, '0')),
  };
}

function compareRows(first: DirectoryRow, second: DirectoryRow): number {
  if (first.sortKey === second.sortKey) {
    return 0;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

export function buildDirectoryIndex(
  entries: readonly DirectoryEntry[],
): DirectoryIndex {
  const hasName = (entry: DirectoryEntry) =>
    entry.directoryName !== entry.label;
  const nameRows = entries.filter(hasName).map(buildNameRow).sort(compareRows);
  const unitRows = entries.map(buildUnitRow).sort(compareRows);
  const unnamedRows = unitRows.filter(row => !hasName(row.entry));
  return { nameRows, unitRows, browsingRows: [...nameRows, ...unnamedRows] };
}

/** An initial stands for a typed first name, so that "Maya Chen" finds "M. Chen". */
function matchesName(row: DirectoryRow, terms: string[]): boolean {
  const isInName = (term: string) => row.searchKey.includes(term);
  const hasInitial = (term: string) => row.words.includes(term.charAt(0));
  return (
    terms.some(isInName) &&
    terms.every(term => isInName(term) || hasInitial(term))
  );
}

/** Names in which every term starts a word come first: Côté, then Northcote. */
function searchNames(rows: DirectoryRow[], terms: string[]): DirectoryRow[] {
  const matches = rows.filter(row => matchesName(row, terms));
  const isPrefixMatch = (row: DirectoryRow) =>
    terms.every(term => row.words.some(word => word.startsWith(term)));
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter(row => !isPrefixMatch(row)),
  ];
}

function searchUnits(rows: DirectoryRow[], terms: string[]): DirectoryRow[] {
  const typedKey = terms.join('');
  const numberKey = removeLeadingZeros(
    terms.filter(term => !UNIT_PREFIX.test(term)).join(''),
  );
  return rows.filter(
    ({ searchKey }) =>
      searchKey.startsWith(typedKey) ||
      (numberKey !== '' && removeLeadingZeros(searchKey).startsWith(numberKey)),
  );
}

/** Ignores case, accents, hyphens and apostrophes. */
export function searchDirectory(
  index: DirectoryIndex,
  query: string,
): DirectoryRow[] {
  const terms = normalizeWords(query);
  if (terms.length === 0) {
    return index.browsingRows;
  }
  const unitMatches = searchUnits(index.unitRows, terms);
  if (unitMatches.length > 0 && /\d/.test(query)) {
    return unitMatches;
  }
  return [...searchNames(index.nameRows, terms), ...unitMatches];
}
