import { normalizeName } from '../squad/player';
import type { Line } from './splitLines';
import {
  AGE_PATTERN,
  CONJUNCTION_PATTERN,
  DETAIL_LABEL_PATTERNS,
  hasKeyword,
  isPosition,
  POSITION_MARK_PATTERN,
} from './vocabulary';

export interface Entry {
  /** Shirt number candidates, most likely first; not range-checked. */
  numbers: string[];
  name: string;
  /** Set when the entry is one of several on its line. */
  sourceText?: string;
  isTableRow?: boolean;
}

const IGNORED_PATTERNS = [
  ...DETAIL_LABEL_PATTERNS,
  /\+\d[\d ()-]{6,}/g, // International phone number
  /^\(?\d[\d ()-]{7,}$/g, // Phone number that fills a cell
  /\b0\d(?:\.\d\d){4}\b/g, // French phone number
  /\b\d{1,4}([./-])\d{1,2}\1\d{1,4}\b|\b\d{1,2}\. \d{1,2}\. \d{4}\b/g, // Date
  /\b(?=(?:\d[ )/-]{0,2}){8})(?:0\d{1,4}|\d{3,4})\)?(?:[ /-]\d{2,8}){1,4}\b/g, // Grouped phone number
  /\b\d\d(?: \d\d){3}(?! ?\d)/g, // Phone number in pairs
  /\b(?:klo?\.? ?\d[\d.:]*|\d\d?(?:(?:[:h]\d\d){1,2}|(?:\.\d\d)? uhr|[ap]m|h)\b)/gi, // Time
  /\b(?:[ujgpf]|sub)-?\d{1,4}\b/gi, // Age group
  /\b(?:19|20)\d\d(?:[/-]\d{2,4})?\b| ['’]\d\d\b/g, // Year or season
  /\b\d{2,4}-\d[\d-]{4,}|\d{5,}/g, // National phone number or member id
];
const NUMBER_PREFIX_PATTERN =
  /(^|[\s(])(?:#|n[ro°]|n\.o|nro|number|nummer|n[uú]mero)[.:]? ?(?=\d)/gi;
const NUMBER_SUFFIX_PATTERN = /(\d+)(?:번|-[aeoö]s\b)/g; // Korean and Hungarian
const NUMBER_PATTERN = /#?\d+(?:[.,]\d+)?/g;
const FIELD_SEPARATOR_PATTERN = /\||\s[-–—]\s/;
const SEGMENT_SEPARATOR_PATTERN = /[\d\t,;:=()[\]]+/;
const NAME_PATTERN = /\p{L}(?:.*[\p{L}\p{M}])?\.?/u;

const hasDigit = (text: string) => /\d/.test(text);
export const hasUpperCase = (text: string) => text !== text.toLowerCase();

/** Returns the items that match predicate, or all items if none does. */
function selectPreferred<T>(items: T[], predicate: (item: T) => boolean): T[] {
  const matches = items.length > 1 ? items.filter(predicate) : items;
  return matches.length > 0 ? matches : items;
}

function splitSegments(field: string): string[] {
  return field.split(SEGMENT_SEPARATOR_PATTERN).flatMap((part) => NAME_PATTERN.exec(part) ?? []);
}

/** Removes the fields that follow both the number and the name, as in "7 Sam - Asthma". */
function removeTrailingFields(text: string): string {
  const fields = text.split(FIELD_SEPARATOR_PATTERN);
  if (fields.length === 1) return text;
  const nameIndex = fields.findIndex((field) => !splitSegments(field).every(isPosition));
  const numberIndex = fields.findIndex(hasDigit);
  return fields.slice(0, nameIndex < 0 ? undefined : Math.max(nameIndex, numberIndex) + 1).join();
}

function extractName(text: string): string {
  const segments = splitSegments(removeTrailingFields(text).replace(POSITION_MARK_PATTERN, ',$&,'));
  const nameSegments = selectPreferred(segments, (segment) => !isPosition(segment));
  // A lower-case segment beside a capitalized one is a note, as in "Sam 7 comes late".
  const name = selectPreferred(nameSegments, hasUpperCase).join(' ');
  // A trailing full stop is kept only after an abbreviation such as "B." or "Jr.".
  return normalizeName(name.replace(/["“”„«»*_~]/g, ' ').replace(/([^\s.]{3})\.$/, '$1'));
}

/** Replaces contact details, dates and ages with "|", and shirt number affixes with "#". */
function maskDetails(sourceText: string): string {
  const text = sourceText.replace(/[^\s,;]+/g, (token) => (/.@|:\/\//.test(token) ? '|' : token));
  if (!hasDigit(text)) return text;
  // An age follows the name: "12 anni" is a player, but "Sam 12 anni" has no shirt number.
  const nameIndex = text.search(/\p{L}/u);
  return IGNORED_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '|'),
    text.replace(AGE_PATTERN, (age, index: number) => (index > nameIndex ? '|' : age)),
  )
    .replace(NUMBER_PREFIX_PATTERN, '$1#')
    .replace(NUMBER_SUFFIX_PATTERN, '#$1');
}

/** Parses free text or one cell that describes at most one player. */
export function parseEntry(sourceText: string): Entry {
  if (/^[1-9]\d{0,2}$/.test(sourceText)) return { numbers: [sourceText], name: '' };
  const text = maskDetails(sourceText);
  const numbers = selectPreferred(text.match(NUMBER_PATTERN) ?? [], (number) => number[0] === '#');
  return {
    numbers: numbers.map((number) => number.replace(/^#?0*(?=\d)|[.,]0+$/g, '')),
    name: extractName(text.replace(/\([^()]*\)|\[[^[\]]*\]/g, ',')) || extractName(text),
  };
}

/** Removes the label from "Squad: Sam" or "Lions: 7 Sam", but not the name from "Sam: 7". */
function removeLabel(text: string): string {
  const colonIndex = text.lastIndexOf(':');
  if (colonIndex < 0) return text;
  const remainder = text.slice(colonIndex + 1).trim();
  const { name, numbers } = parseEntry(remainder);
  return name && (numbers.length > 0 || hasKeyword('title', text)) ? remainder : text;
}

/**
 * Parses "7 Sam, 12 Zoë and 1 Ida"; returns null unless line holds several players.
 * "Lee, Sam" is two players only when isListExpected is true.
 */
export function parseInlineList(line: Line, isListExpected: boolean): Entry[] | null {
  const items = line.cells.filter(Boolean);
  const lastItems = items[items.length - 1]?.split(CONJUNCTION_PATTERN) ?? [];
  // The conjunction in "7 Ana Costa e Silva" belongs to the name.
  const isUnnumbered = items.length > 1 && !lastItems.some(hasDigit);
  if (isUnnumbered || lastItems.every(hasDigit)) items.splice(-1, 1, ...lastItems);
  if (items.length < 2) return null;
  const entries = items.map(removeLabel).map((item) => ({ ...parseEntry(item), sourceText: item }));
  const numberedCount = entries.filter(({ name, numbers }) => name.length > 1 && numbers[0]).length;
  if (numberedCount > 1) return entries;
  if (entries.some(({ name }) => name.length < 2 || isPosition(name))) return null;
  const isList = isListExpected && (entries.length > 2 || numberedCount === 0);
  return isList && !/[:!]$/.test(line.cells.join('')) ? entries : null;
}
