import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import Papa from 'papaparse';

/** Rows as objects keyed by header. */
export const parseCsv = (text, delimiter = ',') =>
  Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data;

/** Throws unless `text` is well-formed XML. */
export const parseXml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );

export const parseHtml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/html',
  );

export const findElements = (parent, tagName) =>
  Array.from(parent.getElementsByTagName(tagName));

export const getTexts = (parent, tagName) =>
  findElements(parent, tagName).map(element => element.textContent.trim());
