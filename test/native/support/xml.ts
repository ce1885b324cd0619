import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readText } from './project';

/** Throws if the file is not well-formed. */
export const readXml = path =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(path), 'text/xml');

export const findElements = (parent, tagName) => [...parent.getElementsByTagName(tagName)];

export const listAttributeValues = (parent, tagName, attributeName) =>
  findElements(parent, tagName).map(element => element.getAttribute(attributeName));
