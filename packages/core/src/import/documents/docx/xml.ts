import { decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';

/** An element without namespace prefixes. `text` is its own character data. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** The parser's output: one key for the tag name or `#text`, and `:@` for the attributes. */
type OrderedNode = Record<string, unknown>;

export function parseXml(source: string): XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    removeNSPrefix: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    trimValues: false,
    parseTagValue: false,
    // Word declares no entities of its own, and expanding them could exhaust memory.
    processEntities: false,
  });
  return convertNode({ root: parser.parse(source) as unknown });
}

function convertNode(node: OrderedNode): XmlElement {
  const name = Object.keys(node).find((key) => key !== ':@') ?? '';
  const childNodes = node[name] as OrderedNode[];
  const texts = childNodes.map((child) => (child['#text'] as string | undefined) ?? '');
  return {
    name,
    attributes: (node[':@'] as XmlElement['attributes'] | undefined) ?? {},
    children: childNodes.filter((child) => !('#text' in child)).map(convertNode),
    text: decodeXML(texts.join('')),
  };
}

/** Follows `path` through the first child of each name. */
export function findChild(
  element: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce(
    (parent, name) => parent?.children.find((child) => child.name === name),
    element,
  );
}

export function getValue(element: XmlElement | undefined, ...path: string[]): string | undefined {
  return findChild(element, ...path)?.attributes.val;
}

/** Tracked deletions, and the copy of a text box that is stored for old versions of Word. */
const HIDDEN_ELEMENTS = new Set(['del', 'moveFrom', 'Fallback']);

/** Returns the outermost visible descendants that have one of `names`, in document order. */
export function findDescendants(element: XmlElement | undefined, ...names: string[]): XmlElement[] {
  return (element?.children ?? []).flatMap((child) => {
    if (HIDDEN_ELEMENTS.has(child.name)) return [];
    return names.includes(child.name) ? child : findDescendants(child, ...names);
  });
}

/** Converts an attribute in twentieths of a point to points. */
export function parseTwips(value: string | undefined): number {
  return (Number(value) || 0) / 20;
}
