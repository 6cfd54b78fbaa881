import assert from 'node:assert/strict';
import { test } from 'node:test';

import { i18n } from '../../constants/index.js';
import { parseNumber } from '../../engine/parseNumber.js';

test('numbers are read with a decimal point or comma', () => {
    const numbers = {
        0.1: 0.1,
        '0,1': 0.1,
        ' -12 ': -12,
        '−3': -3,
        ',5': 0.5,
        '0,125': 0.125,
        '1,25': 1.25,
        '+2.': 2,
        '-0': 0,
        '1e3': 1000,
    };
    for (const [text, value] of Object.entries(numbers)) assert.equal(parseNumber(text), value);
});

test('anything else is not a number', () => {
    for (const text of [
        '',
        ' ',
        '-',
        '.',
        'abc',
        '1 2',
        '1,2,3',
        '1,000.5',
        '1,000',
        '-12,500',
        '0x10',
        '3m',
        'Infinity',
        '1e999',
    ]) {
        assert.equal(parseNumber(text), null, text);
    }
});

test("a user's text is shown as typed, whatever i18next or HTML would make of it", () => {
    for (const label of [
        '<b>R&D</b>',
        '{{value}}',
        '{{- value}}',
        '$t(common.back)',
        "$& $$ $'",
        'a/b:c.d',
    ]) {
        assert.equal(i18n.t('common.captionedValue', { label, value: 7 }), `${label}: 7`);
    }
});
