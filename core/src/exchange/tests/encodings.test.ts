import { describe, expect, it } from 'vitest';
import { decodeText } from '../decode-text';

const TITLE = 'Crème brûlée';
const latin1 = (text: string): Uint8Array => Buffer.from(text, 'latin1');
const utf16 = (text: string): Buffer => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('bytes become text', () => {
  it.each([
    ['nothing', Buffer.from(TITLE), ''],
    ['a mark of UTF-8, over the header', Buffer.from(`\ufeff${TITLE}`), 'text/html;charset=latin1'],
    ['a mark of UTF-16', utf16(TITLE), ''],
    ['a mark of UTF-16, big end first', utf16(TITLE).swap16(), ''],
    ['a header', latin1(TITLE), 'text/html; charset="ISO-8859-1"'],
    ['a header, over the page', Buffer.from(`<meta charset=latin1>${TITLE}`), 'a/b; charset=utf-8'],
    ['a meta tag', latin1(`<meta charset="iso-8859-1">${TITLE}`), 'text/html'],
    ['a late meta tag', latin1(`${'<link>'.repeat(400)}<meta charset=cp1252>${TITLE}`), ''],
    [
      'http-equiv',
      latin1(`<meta http-equiv="Content-Type" content="text/html; charset=latin1">${TITLE}`),
      '',
    ],
    ['an XML declaration', latin1(`<?xml version="1.0" encoding="ISO-8859-1"?>${TITLE}`), ''],
  ])('as declared by %s', (_, bytes, contentType) => {
    expect(decodeText(bytes, contentType).replace(/<.*>/, '')).toBe(TITLE);
  });

  it('in an Arabic code page', () => {
    expect(decodeText(Uint8Array.of(0xe3, 0xe1, 0xcd), 'a/b; charset=windows-1256')).toBe('ملح');
  });

  it.each([TITLE, `<meta charset=utf-8>${TITLE}`])('but never by a guess: %s', (text) => {
    expect(() => decodeText(latin1(text))).toThrow(
      expect.objectContaining({ code: 'not-utf8-text' }),
    );
  });
});
