import { expect, test } from '@jest/globals';

import { ICONS } from '../../assets/icons/index.js';
import { i18n } from '../../constants/index.js';
import { createStarterProject } from '../../engine/project/project.js';
import { combine, levelsOf } from '../../screens/Editor/tools/descriptor.js';
import { TOOLS } from '../../screens/Editor/tools/index.js';

const project = createStarterProject('Test', 'Layer 1', 'Object 1');
const idsOf = (tools) => tools.map(({ id }) => id);
const ways = TOOLS.flatMap(levelsOf).map((levels) => [idsOf(levels).join(', '), levels]);

test('a limit in the millions is written with its commas', () => {
    for (const key of ['select.tooManyBlocks', 'sculpt.boxTooLarge', 'painting.tooManyBlocks'])
        expect(i18n.t(key, { limit: 2 ** 24 })).toContain('16,777,216');
});

test('the rail holds six tools', () => {
    expect(idsOf(TOOLS)).toEqual(['place', 'erase', 'push', 'select', 'paint', 'cut']);
});

test.each(ways)('%s has its strings, icon, targets and gesture', (_, levels) => {
    const { hint, targets, gesture } = combine(levels);
    const [hintKey] = typeof hint === 'string' ? [hint] : hint(project);
    const keys = [hintKey, ...levels.map(({ name }) => name)];
    expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
    expect(levels[0].icon).toBeDefined();
    expect(levels.filter(({ icon }) => icon && !(icon in ICONS))).toEqual([]);
    expect(targets(project)).toHaveLength(1);
    expect(gesture).toBeInstanceOf(Function);
    for (const { modes, settings, modeKey } of levels.slice(0, -1)) {
        expect(settings.getState()).toHaveProperty(modeKey);
        expect(new Set(idsOf(modes)).size).toBe(modes.length);
    }
});
